import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from '@/types/navigation';

export const navigationRef = createNavigationContainerRef<StackParams>();

// A link can arrive while the app is still starting.
const earlyMoves: (() => void)[] = [];

export function onNavigationReady(): void {
  earlyMoves.splice(0).forEach((move) => move());
}

/** Opens a screen from anywhere, going back to it if it is already in the stack. */
export function openScreen<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
): void {
  const move = () =>
    navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: true } });
  if (navigationRef.isReady()) move();
  else earlyMoves.push(move);
}

/** A screen opened by its URL has nothing behind it, so the map takes its place. */
export function closeScreen(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else navigationRef.reset({ routes: [{ name: 'Tabs' }] });
}
