import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard is not available.');
}

/** Opens the share sheet, or copies where a browser has none. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web' && !('share' in navigator)) {
    await copyText(message);
    return 'copied';
  }
  try {
    // Android drops `url`, so everything goes in the message.
    await Share.share({ message });
  } catch (error) {
    // Browsers report a closed sheet as an error.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  }
  return 'shared';
}
