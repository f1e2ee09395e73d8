import { getHours } from 'date-fns/getHours';
import { useState } from 'react';
import { Drawer } from '@/components/drawers/Drawer';
import { ActivityPicker } from '@/components/ui/ActivityPicker';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Strip } from '@/components/ui/Strip';
import type { Activity } from '@/config/choices';
import { useUnits } from '@/hooks/useUnits';
import { openScreen } from '@/services/navigation';
import {
  discardRecording,
  resumeRecording,
  saveRecording,
} from '@/services/recording/RecordingService';
import { confirm, notifyFailure } from '@/stores/feedbackStore';
import type { ActiveRecording } from '@/stores/recordingStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { lineNameSchema } from '@/types/records';
import { distanceText, durationText, heightText } from '@/utils/display';
import { messageOf } from '@/utils/errors';

const OUTINGS: Record<Activity, string> = {
  hike: 'hike',
  ski: 'ski tour',
  bike: 'ride',
  run: 'run',
  other: 'track',
};

function suggestedName({ isSimulated, startedAtMs }: ActiveRecording, activity: Activity): string {
  if (isSimulated) return 'Simulated walk';
  const hour = getHours(startedAtMs);
  return `${hour < 12 ? 'Morning' : hour < 18 ? 'Afternoon' : 'Evening'} ${OUTINGS[activity]}`;
}

interface SaveTrackDrawerProps {
  recording: ActiveRecording;
  /** Held by the screen, so that it outlasts a Resume. Null until the user types. */
  typedName: string | null;
  onTypeName: (name: string | null) => void;
}

export function SaveTrackDrawer({ recording, typedName, onTypeName }: SaveTrackDrawerProps) {
  const units = useUnits();
  const [activity, setActivity] = useState(useSettingsStore.getState().lastActivity);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const name = typedName ?? suggestedName(recording, activity);
  const checkedName = lineNameSchema.safeParse(name);
  const hasLine = recording.chunks.length > 0;
  const distance = distanceText(recording.distanceM, units);

  async function save() {
    if (!checkedName.success || isSaving) return;
    setIsSaving(true);
    try {
      const id = await saveRecording(checkedName.data, activity);
      onTypeName(null);
      openScreen('LineDetail', { kind: 'track', id });
    } catch (error) {
      setFailure(
        `The track was not saved, but the recording is kept. Try again. (${messageOf(error)})`,
      );
      setIsSaving(false);
    }
  }

  async function discard() {
    const isSure = await confirm({
      title: 'Discard this recording?',
      message: `Its ${distance} will be deleted for good.`,
      confirmLabel: 'Discard recording',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isSure) return;
    await discardRecording().then(
      () => onTypeName(null),
      (error) => notifyFailure('The recording could not be discarded.', error),
    );
  }

  return (
    <Drawer
      title="Save track"
      subtitle={`${distance} · ${durationText(recording.elapsedMs / 1000)} · ${heightText(recording.ascentM, units)} up`}
      startsExpanded
      headerRight={
        <Button label="Resume" variant="plain" isDisabled={isSaving} onPress={resumeRecording} />
      }
      footer={
        <ButtonRow>
          <Button
            label="Discard"
            variant="dangerQuiet"
            style={grow}
            isDisabled={isSaving}
            onPress={discard}
          />
          <Button
            label="Save"
            style={grow}
            isDisabled={!hasLine}
            isBusy={isSaving}
            onPress={save}
          />
        </ButtonRow>
      }
    >
      {failure && <Strip tone="danger" message={failure} />}
      {hasLine ? (
        <>
          <Field
            label="Name"
            value={name}
            error={checkedName.error?.issues[0]?.message}
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={onTypeName}
          />
          <ActivityPicker value={activity} onChange={setActivity} />
        </>
      ) : (
        <Strip
          tone="info"
          message="No track has been recorded yet. Resume under an open sky, or discard."
        />
      )}
    </Drawer>
  );
}
