import { useWindowDimensions } from 'react-native';
import { sizes } from '@/style/theme';

/** True where drawers are a panel beside the map. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}
