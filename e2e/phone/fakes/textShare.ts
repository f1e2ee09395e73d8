import { deviceState } from '../rig/device';

export const shareSheet = deviceState('textShare', () => ({ messages: [] as string[] }));

export default {
  // Android drops `url`, so only the message is kept.
  async share({ message }: { message: string }) {
    shareSheet.messages.push(message);
    return { action: 'sharedAction' };
  },
};
