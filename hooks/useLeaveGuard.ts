import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { beforeTabHandover } from '@/platform/singleTab';
import { closeScreen } from '@/services/navigation';
import { confirm } from '@/stores/feedbackStore';

/**
 * Asks before unsaved work is left behind. Returns the way to leave without the question, for use
 * after a save; it closes the screen unless given another move.
 */
export function useLeaveGuard(hasUnsavedWork: boolean): (move?: () => void) => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  useEffect(() => beforeTabHandover(async () => !hasUnsavedWork), [hasUnsavedWork]);
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const isLeaving =
      mayLeave.current ||
      (await confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isLeaving) navigation.dispatch(data.action);
  });
  return (move = closeScreen) => {
    mayLeave.current = true;
    move();
  };
}
