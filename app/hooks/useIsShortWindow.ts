import { useWindowDimensions } from 'react-native';

import { SHORT_WINDOW_HEIGHT } from '@/constants/theme';

/** Tells whether decoration must give its height to content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
