import { useWindowDimensions } from 'react-native';

import { SHORT_WINDOW_HEIGHT } from '@/constants/theme';
import { useFontScale } from '@/providers/EnvironmentContext';

const NARROW_WINDOW_WIDTH = 340;
const MAX_PHONE_WIDTH = 440;

/** Tells whether decoration must give its height to content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

/** Tells whether a row lacks the width for a title beside a labelled button, at the current text size. */
export function useIsNarrowWindow(): boolean {
  return Math.min(useWindowDimensions().width, MAX_PHONE_WIDTH) / useFontScale() < NARROW_WINDOW_WIDTH;
}
