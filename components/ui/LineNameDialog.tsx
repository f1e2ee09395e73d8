import { type ReactNode, useState } from 'react';
import type { Activity } from '@/config/choices';
import { lineNameSchema } from '@/types/records';
import { messageOf } from '@/utils/errors';
import { ActivityPicker } from './ActivityPicker';
import { Button, grow } from './Button';
import { DialogFrame } from './DialogFrame';
import { Field } from './Field';

export interface LineNameDialogProps {
  title: string;
  /** Held by the caller, so that closing the dialog need not lose it. */
  name: string;
  onName: (name: string) => void;
  firstActivity: Activity;
  onSave: (name: string, activity: Activity) => Promise<void>;
  onClose: () => void;
  /** For Back and a tap outside, where they should do more than `onClose`. */
  onDismiss?: () => void;
  children?: ReactNode;
}

/** Asks for the name and activity of a route or track. */
export function LineNameDialog(props: LineNameDialogProps) {
  const { title, name, onName, onSave, onClose, onDismiss = onClose } = props;
  const [activity, setActivity] = useState(props.firstActivity);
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
      title={title}
      onDismiss={() => !isSaving && onDismiss()}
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
      {props.children}
    </DialogFrame>
  );
}
