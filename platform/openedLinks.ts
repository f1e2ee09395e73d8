import { addEventListener, getInitialURL } from 'expo-linking';

/** Calls back with the link that launched the app, and with each that is opened later. */
export async function watchOpenedLinks(listener: (url: string) => void): Promise<void> {
  addEventListener('url', ({ url }) => listener(url));
  const url = await getInitialURL();
  if (url) listener(url);
}
