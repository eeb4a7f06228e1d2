import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface ButtonRowProps {
  /** Shares the spare width evenly. By default the second button, the main action, takes most of it. */
  isEven?: boolean;
  children: ReactNode;
}

/** Stretches buttons across a row, and stacks them when their labels do not fit side by side. */
export function ButtonRow({ isEven, children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button, index) =>
          button && <View style={[styles.cell, index > 0 && !isEven && styles.mainCell]}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap, rowGap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  mainCell: { flexGrow: 8 },
});
