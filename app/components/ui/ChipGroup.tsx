import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { SectionTitle } from './SectionTitle';

interface ChipGroupProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function ChipGroup({ title, caption, children }: ChipGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <SectionTitle title={title} caption={caption} />
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
