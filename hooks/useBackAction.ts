import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { watchBackButton } from '@/platform/backButton';

/** Takes Android's and the browser's Back, and the Escape key, while the screen is in front. */
export function useBackAction(action: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);
  const actionNow = useEffectEvent(() => (navigation?.isFocused() === false ? undefined : action));
  useEffect(() => watchBackButton(() => actionNow()), []);
}
