import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/theme';

import { RadioOption } from './RadioOption';

export function OptionTile({ style, ...optionProps }: ComponentProps<typeof RadioOption>): ReactElement {
  return (
    <RadioOption style={[styles.tile, optionProps.isSelected && styles.selected, style]} {...optionProps} />
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.chrome, backgroundColor: colors.accentTint },
});
