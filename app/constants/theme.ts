import type { TextStyle, ViewStyle } from 'react-native';

/** Embedded by the expo-font config plugin. Japanese falls back to the system face at the same weight. */
export const UI_FONT_FAMILY = 'Outfit';

export const MIN_TOUCH_SIZE = 44;
export const FIELD_MIN_HEIGHT = 46;
export const SHORT_WINDOW_HEIGHT = 700;
export const DISABLED_OPACITY = 0.4;
export const ANIMATION_DURATION_MS = 220;

export const spacing = { xs: 4, sm: 8, gap: 12, gutter: 16, section: 24 } as const;

/** Aligns two children to opposite edges, and wraps the second when large text leaves it no room. */
export const splitRowStyle: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
};

export const radii = { input: 10, tile: 12, card: 16, sheet: 24, pill: 999 } as const;

/** Text in buttons, headers and the action bar grows less, so that content keeps most of the screen. */
export const fontScales = { max: 2, control: 1.5, chrome: 1.2, stackedLayout: 1.3 } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  control: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tab: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
