import { useState } from 'react';
import { ActivityPicker } from '@/components/ui/ActivityPicker';
import { Button, grow } from '@/components/ui/Button';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { Field } from '@/components/ui/Field';
import { renameRecord, saveRecord } from '@/services/library/LibraryService';
import { confirm } from '@/stores/feedbackStore';
import { type LineKind, lineNameSchema, type Route, type Track } from '@/types/records';
import { messageOf } from '@/utils/errors';

interface RenameDialogProps {
  kind: LineKind;
  record: Route | Track;
  onClose: () => void;
}

/** Also sets the activity, which few GPX files state and which the time estimates depend on. */
export function RenameDialog({ kind, record, onClose }: RenameDialogProps) {
  const [name, setName] = useState(record.name);
  const [activity, setActivity] = useState(record.activity);
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function save() {
    const checked = lineNameSchema.safeParse(name);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    setIsSaving(true);
    try {
      if (activity === record.activity) await renameRecord(kind, record.id, checked.data);
      else await saveRecord(kind, { ...record, name: checked.data, activity });
      onClose();
    } catch (failure) {
      setError(`Could not save. ${messageOf(failure)}`);
      setIsSaving(false);
    }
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
    <DialogFrame
      title={`Rename ${kind}`}
      onDismiss={dismiss}
      buttons={
        <>
          <Button label="Cancel" variant="secondary" style={grow} onPress={onClose} />
          <Button label="Save" style={grow} isBusy={isSaving} onPress={save} />
        </>
      }
    >
      <Field
        label="Name"
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(typed) => {
          setName(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
      <ActivityPicker value={activity} onChange={setActivity} />
    </DialogFrame>
  );
}
