import { deviceState } from '../rig/device';
import { systemListeners } from '../rig/listeners';

const listeners = systemListeners<(event: { url: string }) => void>('links');

export const links = deviceState('links', () => ({
  launchUrl: null as string | null,
  opened: [] as string[],
  settingsOpened: 0,
}));

/** Another app hands a link or a file to the running app. */
export const openLink = (url: string) => listeners.all().forEach((listener) => listener({ url }));

export const addEventListener = (_event: string, listener) => listeners.add(listener);
export const getInitialURL = async () => links.launchUrl;
export const getLinkingURL = () => links.launchUrl;
export const openURL = async (url: string) => void links.opened.push(url);
export const openSettings = async () => void links.settingsOpened++;
