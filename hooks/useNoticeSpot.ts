import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { type NoticeSpot, useFeedbackStore } from '@/stores/feedbackStore';

/** Says where a snackbar hides none of this screen's controls, for as long as it is in front. */
export function useNoticeSpot({ footPx, leftPx, rightPx }: NoticeSpot): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || footPx <= 0) return;
    const spot = { footPx, leftPx, rightPx };
    useFeedbackStore.setState({ noticeSpot: spot });
    return () =>
      useFeedbackStore.setState((now) => (now.noticeSpot === spot ? { noticeSpot: null } : now));
  }, [isFocused, footPx, leftPx, rightPx]);
}
