import { BackHandler } from 'react-native';

/** The newest watcher is asked first. One that has an action to offer ends the matter. */
export function watchBackButton(actionNow: () => (() => void) | undefined): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    const action = actionNow();
    action?.();
    return action !== undefined;
  });
  return () => subscription.remove();
}
