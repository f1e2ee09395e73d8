import { BackHandler } from 'react-native';

/** The newest listener is asked first; returning true ends the matter. */
export function watchBackButton(listener: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}
