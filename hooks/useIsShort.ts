import { useWindowDimensions } from 'react-native';

const TALL_FROM_PX = 740;

/** Whether this is a small phone, whose drawers have little room in their peek. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < TALL_FROM_PX;
}
