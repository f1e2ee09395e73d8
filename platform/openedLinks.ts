import { addEventListener, getInitialURL } from 'expo-linking';
import { watchInFront } from './lifecycle';

/** Calls back with the link that launched the app, and with each that is opened later. */
export async function watchOpenedLinks(listener: (url: string) => void): Promise<void> {
  let launchUrl: string | null = null;
  async function readLaunchUrl() {
    const url = await getInitialURL();
    if (url === launchUrl) return;
    launchUrl = url;
    if (url) listener(url);
  }
  addEventListener('url', ({ url }) => listener(url));
  // Android sends no event when a link launches a new activity in a process that has lived on.
  watchInFront((inFront) => inFront && void readLaunchUrl());
  await readLaunchUrl();
}
