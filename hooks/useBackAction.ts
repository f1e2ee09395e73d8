import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { watchBackButton } from '@/platform/backButton';

/** Takes Android's back button and the desktop's Escape key while the screen is in front. */
export function useBackAction(action: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);
  const onBack = useEffectEvent(() => {
    if (!action || navigation?.isFocused() === false) return false;
    action();
    return true;
  });
  useEffect(() => watchBackButton(() => onBack()), []);
}
