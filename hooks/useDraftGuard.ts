import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { beforeTabHandover } from '@/platform/singleTab';
import type { RouteEditing } from '@/services/planning/RouteEditingService';
import { ask, notifyFailure } from '@/stores/feedbackStore';

/** Asks what becomes of a route's draft on leaving. Returns the way to leave without the question. */
export function useDraftGuard(
  editing: RouteEditing,
  hasChanges: boolean,
): (move: () => void) => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  useEffect(() => beforeTabHandover(async () => !hasChanges), [hasChanges]);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (!mayLeave.current) {
      const answer = await ask({
        title: 'Keep this draft?',
        message: 'It will be here when you open the editor again on this device.',
        choices: [
          { answer: 'discard', label: 'Discard', isDestructive: true },
          { answer: 'keep', label: 'Keep draft' },
        ],
      });
      if (answer === null) return;
      if (answer === 'discard') {
        await editing
          .discardDraft()
          .catch((error) => notifyFailure('The draft is still there.', error));
      }
    }
    navigation.dispatch(data.action);
  });
  return (move) => {
    mayLeave.current = true;
    move();
  };
}
