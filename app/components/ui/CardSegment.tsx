import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/theme';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  ...viewProps
}: SegmentPosition & ViewProps): ReactElement {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
