import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, splitRowStyle } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  caption?: string;
  /** Shown at the right edge. */
  children?: ReactNode;
}

export function SectionTitle({ title, caption, children }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="label" color="secondaryText" numberOfLines={2} style={styles.caption}>
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...splitRowStyle, columnGap: spacing.gap },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexShrink: 1,
  },
  caption: { flexShrink: 1 },
});
