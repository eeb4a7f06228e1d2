import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';

interface CardProps extends ViewProps {
  /** Pads and spaces the children. Rows bring their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
  padded: { padding: spacing.gap, gap: spacing.sm },
});
