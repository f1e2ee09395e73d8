import * as Linking from 'expo-linking';

/** Reports each link that opens the app, the one that launched it included. */
export async function watchLinks(listener: (url: string) => void): Promise<void> {
  Linking.addEventListener('url', ({ url }) => listener(url));
  const launchUrl = await Linking.getInitialURL();
  if (launchUrl) listener(launchUrl);
}
