import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RadioOption } from './RadioOption';

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** A large chip also shows a check mark when selected. */
  size?: 'small' | 'large';
  onSelect(): void;
}

export function Chip({ label, isSelected, size = 'small', onSelect }: ChipProps): ReactElement {
  return (
    <RadioOption aria-label={label} isSelected={isSelected} onSelect={onSelect} style={styles.target}>
      <View style={[styles.pill, styles[size], isSelected && styles.selected]}>
        {isSelected && size === 'large' && <Icon name="checkmark" size={17} color="accent" />}
        <AppText
          variant={size === 'large' ? 'row' : 'label'}
          color={isSelected ? 'chromeText' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </RadioOption>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: 22,
    paddingVertical: spacing.xs,
    backgroundColor: colors.control,
  },
  small: { minHeight: 36, paddingHorizontal: spacing.gap },
  large: { minHeight: 44, paddingHorizontal: spacing.gutter },
  selected: { backgroundColor: colors.chrome },
  label: { flexShrink: 1 },
});
