import { useWindowDimensions } from 'react-native';
import { usePinnedScale } from './useTextSize';

const TALL_FROM_PX = 740;

/** Whether drawers have little room in their peek: on a small phone, or with large text. */
export function useIsShort(): boolean {
  return useWindowDimensions().height / usePinnedScale() < TALL_FROM_PX;
}
