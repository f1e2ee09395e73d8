import { AppState } from 'react-native';

export function isInFront(): boolean {
  return AppState.currentState === 'active';
}

/** Calls back whenever the app comes to the front or leaves it. Returns the way to stop. */
export function watchInFront(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
