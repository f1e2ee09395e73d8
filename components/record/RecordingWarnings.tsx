import { useState } from 'react';
import { Strip } from '@/components/ui/Strip';
import { canUse } from '@/core/plans/access';
import { useNow } from '@/hooks/useNow';
import { useRecordingClock } from '@/hooks/useRecordingClock';
import { openScreen } from '@/services/navigation';
import {
  allowBackgroundLocation,
  canOpenLocationSettings,
  obstacleOf,
  showLocationSettings,
} from '@/services/position/LocationAccessService';
import { renewTracking } from '@/services/position/TrackingService';
import { retryRecordingWrite } from '@/services/recording/RecordingService';
import { useAccountStore } from '@/stores/accountStore';
import { usePositionStore } from '@/stores/positionStore';
import { type ActiveRecording, useRecordingStore } from '@/stores/recordingStore';
import { useSimulationStore } from '@/stores/simulationStore';
import { clockText } from '@/utils/display';

type Action = { label: string; onPress: () => void };

interface RecordingProps {
  recording: ActiveRecording;
}

/** What keeps fixes from coming, whether or not a recording is under way. */
export function LocationWarning() {
  const access = usePositionStore((position) => position.access);
  const trackingError = usePositionStore((position) => position.trackingError);
  const isFrontOnly = usePositionStore((position) => position.isFrontOnly);
  const isSimulating = useSimulationStore(({ isOn }) => isOn);
  const obstacle = access && obstacleOf(access);
  if (isSimulating) return null;
  if (obstacle) {
    const action = canOpenLocationSettings
      ? { label: 'Settings', onPress: () => showLocationSettings(obstacle) }
      : undefined;
    return (
      <Strip
        isFloating
        tone="danger"
        message={`${obstacle.title}. ${obstacle.message}`}
        action={action}
      />
    );
  }
  if (isFrontOnly) {
    return (
      <Strip
        isFloating
        tone="danger"
        message="The clock was set back, so GPS stops when you lock the screen or leave the app. Restart the phone to mend this: a recording is kept."
      />
    );
  }
  if (trackingError === null) return null;
  const retry = { label: 'Retry', onPress: renewTracking };
  return (
    <Strip
      isFloating
      tone="danger"
      message={`The GPS could not be started. ${trackingError}`}
      action={retry}
    />
  );
}

/** What is costing the recording something now. These cannot be dismissed. */
export function RecordingAlarms({ recording }: RecordingProps) {
  const writeError = useRecordingStore((status) => status.writeError);
  const { signalLostAtMs } = useRecordingClock(recording);
  return (
    <>
      {writeError !== null && (
        <Strip
          isFloating
          tone="danger"
          message={`The recording goes on, but cannot be stored. Free some space and keep the app open. (${writeError})`}
          action={{ label: 'Retry', onPress: retryRecordingWrite }}
        />
      )}
      {signalLostAtMs !== null && (
        <Strip
          isFloating
          tone="warning"
          icon="gps-off"
          message={`No GPS since ${clockText(signalLostAtMs)}. Recording goes on when the signal is back.`}
        />
      )}
    </>
  );
}

/** What the user should know once. One shows at a time, so that the map stays in view. */
export function RecordingAdvice() {
  const background = usePositionStore(({ access }) => access?.background);
  const isSimulating = useSimulationStore(({ isOn }) => isOn);
  const { user, needsSignIn } = useAccountStore();
  const hasPlan = canUse(user, 'record', useNow(10_000));
  const [dismissed, setDismissed] = useState<string[]>([]);

  const advice: { applies: boolean; message: string; action?: Action }[] = [
    {
      applies: needsSignIn,
      message: 'Your session has ended. Recording goes on; sign in to sync the track.',
      action: { label: 'Sign in', onPress: () => openScreen('SignIn') },
    },
    {
      applies: !hasPlan,
      message: 'Your plan has ended. You can still finish and save this recording.',
    },
    {
      applies: !isSimulating && background === 'whileInUse',
      message:
        'Location is allowed only while in use: background recording will stop if the system closes the app.',
      action: { label: 'Allow always', onPress: allowBackgroundLocation },
    },
    {
      applies: !isSimulating && background === 'unavailable',
      message: 'Keep this page in view: a browser stops recording in the background.',
    },
  ];
  const shown = advice.find(({ applies, message }) => applies && !dismissed.includes(message));
  if (!shown) return null;
  return (
    <Strip
      isFloating
      tone="warning"
      message={shown.message}
      action={shown.action}
      onDismiss={() => setDismissed([...dismissed, shown.message])}
    />
  );
}
