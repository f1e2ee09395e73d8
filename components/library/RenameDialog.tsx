import { useState } from 'react';
import { LineNameDialog } from '@/components/ui/LineNameDialog';
import type { Activity } from '@/config/choices';
import { renameRecord, saveRecord } from '@/services/library/LibraryService';
import { confirm } from '@/stores/feedbackStore';
import type { LineKind, Route, Track } from '@/types/records';

interface RenameDialogProps {
  kind: LineKind;
  record: Route | Track;
  onClose: () => void;
}

/** Also sets the activity, which few GPX files state and which the time estimates depend on. */
export function RenameDialog({ kind, record, onClose }: RenameDialogProps) {
  const [name, setName] = useState(record.name);

  async function save(newName: string, activity: Activity) {
    if (activity === record.activity) await renameRecord(kind, record.id, newName);
    else await saveRecord(kind, { ...record, name: newName, activity });
    onClose();
  }

  async function dismiss() {
    const mayClose =
      name === record.name ||
      (await confirm({
        title: 'Discard the new name?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (mayClose) onClose();
  }

  return (
    <LineNameDialog
      title={`Rename ${kind}`}
      name={name}
      onName={setName}
      firstActivity={record.activity}
      onSave={save}
      onClose={onClose}
      onDismiss={dismiss}
    />
  );
}
