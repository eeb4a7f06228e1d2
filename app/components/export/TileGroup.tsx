import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { OptionTile } from '@/components/ui/OptionTile';
import { fontScales, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/providers/EnvironmentContext';

interface TileGroupProps<Value extends string> {
  label: string;
  /** Maps each value to its label, in display order. */
  options: Record<Value, string>;
  value: Value;
  renderIcon(value: Value): ReactNode;
  onChange(value: Value): void;
}

export function TileGroup<Value extends string>({
  label,
  options,
  value,
  renderIcon,
  onChange,
}: TileGroupProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {(Object.keys(options) as Value[]).map((option) => (
        <OptionTile
          key={option}
          aria-label={options[option]}
          isSelected={option === value}
          onSelect={() => onChange(option)}
          style={[styles.tile, isLargeText && styles.halfRow]}
        >
          {renderIcon(option)}
          <AppText variant="label" maxScale={fontScales.control} isCentered>
            {options[option]}
          </AppText>
        </OptionTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  halfRow: { flexBasis: '40%' },
});
