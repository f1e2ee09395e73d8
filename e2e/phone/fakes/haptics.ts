import { currentProcess, deviceState, nativeCall } from '../rig/device';

const process = currentProcess();

export const haptics = deviceState('haptics', () => ({ played: [] as string[], hasEngine: true }));

export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

const play = (name: string) =>
  nativeCall(process, () => {
    if (!haptics.hasEngine) throw new Error('A haptics engine is not available on this device');
    haptics.played.push(name);
  });

export const notificationAsync = (type = NotificationFeedbackType.Success) => play(type);
export const selectionAsync = () => play('selection');
