import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { FIELD_MIN_HEIGHT, radii, spacing } from '@/constants/theme';

/** The outline that text fields and select fields share. */
export const fieldStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: FIELD_MIN_HEIGHT,
    paddingHorizontal: spacing.gap,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  // A shadow thickens the border without moving the text.
  focused: { borderColor: colors.chrome, boxShadow: `inset 0 0 0 1px ${colors.chrome}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
});
