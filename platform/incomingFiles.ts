import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { IncomingFile, IncomingFileListener } from '@/types/files';
import { watchOpenedLinks } from './openedLinks';

function fileAt(uri: string, name: string, isOurCopy: boolean): IncomingFile {
  return {
    name,
    sizeBytes: () => new File(uri).size,
    read: () => new File(uri).bytes(),
    discard() {
      try {
        if (isOurCopy) new File(uri).delete();
      } catch (error) {
        // The import is over, and a leftover copy is nothing that the user can act on.
        console.warn('Could not remove the copy of an imported file.', error);
      }
    },
  };
}

/** Android's content URIs often end in a bare number, which is no name for a route. */
function nameInUri(uri: string): string {
  try {
    return /[^/:]+\.\w+$/.exec(decodeURIComponent(uri.replace(/[?#].*/, '')))?.[0] ?? '';
  } catch {
    return '';
  }
}

/** Empty when the user cancels. */
export async function pickFiles(): Promise<IncomingFile[]> {
  // Any type, because Android greys out GPX files under a GPX filter.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true });
  return (assets ?? []).map(({ uri, name }) => fileAt(uri, name, true));
}

/** Reports files that other apps open with this one, including the file that launched it. */
export async function watchIncomingFiles({ onFiles }: IncomingFileListener): Promise<void> {
  const receive = (url: string) => {
    if (!/^(file|content):/.test(url)) return;
    const isInboxCopy = Platform.OS === 'ios' && url.includes('/Documents/Inbox/');
    onFiles([fileAt(url, nameInUri(url), isInboxCopy)]);
  };
  await watchOpenedLinks(receive);
}
