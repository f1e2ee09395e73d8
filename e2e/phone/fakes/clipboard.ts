import { deviceState } from '../rig/device';

export const clipboard = deviceState('clipboard', () => ({ text: '' }));

export async function setStringAsync(text: string) {
  clipboard.text = text;
  return true;
}
