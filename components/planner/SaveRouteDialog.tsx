import { useState } from 'react';
import { ActivityPicker } from '@/components/ui/ActivityPicker';
import { Button, grow } from '@/components/ui/Button';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { Field } from '@/components/ui/Field';
import { Strip } from '@/components/ui/Strip';
import type { Activity } from '@/config/choices';
import { lineNameSchema } from '@/types/records';
import { countText } from '@/utils/display';
import { messageOf } from '@/utils/errors';

interface SaveRouteDialogProps {
  /** Held by the editor, so that closing the dialog does not lose it. */
  name: string;
  onName: (name: string) => void;
  drawnFor: Activity;
  straightLegCount: number;
  onSave: (name: string, activity: Activity) => Promise<void>;
  onClose: () => void;
}

export function SaveRouteDialog(props: SaveRouteDialogProps) {
  const { name, onName, drawnFor, straightLegCount, onSave, onClose } = props;
  const [activity, setActivity] = useState(drawnFor);
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function save() {
    if (isSaving) return;
    const checked = lineNameSchema.safeParse(name);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    setIsSaving(true);
    await onSave(checked.data, activity).catch((failure: unknown) => {
      setError(`Could not save. ${messageOf(failure)}`);
      setIsSaving(false);
    });
  }

  return (
    <DialogFrame
      title="Save route"
      onDismiss={() => !isSaving && onClose()}
      buttons={
        <>
          <Button
            label="Cancel"
            variant="secondary"
            style={grow}
            isDisabled={isSaving}
            onPress={onClose}
          />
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
          onName(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
      <ActivityPicker value={activity} onChange={setActivity} />
      {straightLegCount > 0 && (
        <Strip
          tone="warning"
          message={`${countText(straightLegCount, 'leg')} could not follow a trail, and will be saved straight.`}
        />
      )}
    </DialogFrame>
  );
}
