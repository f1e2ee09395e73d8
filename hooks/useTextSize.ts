import { useWindowDimensions } from 'react-native';
import { textGrowth } from '@/style/theme';

/** How many times larger the phone's text size makes `Pinned` text. */
export function usePinnedScale(): number {
  return Math.min(useWindowDimensions().fontScale, textGrowth.pinned);
}

/** True where what stands side by side needs more lines. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > textGrowth.largeFrom;
}
