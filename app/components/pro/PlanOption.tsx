import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OptionTile } from '@/components/ui/OptionTile';
import { radii, spacing, splitRowStyle } from '@/constants/theme';
import type { Product } from '@/interfaces/billing.interface';
import { useMessages } from '@/providers/EnvironmentContext';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  disabled: boolean;
  onSelect(): void;
}

export function PlanOption({ product: { id, price }, ...tileProps }: PlanOptionProps): ReactElement {
  const { plans, terms } = useMessages().pro;
  return (
    <OptionTile aria-label={`${plans[id]}, ${price}, ${terms[id]}`} style={styles.tile} {...tileProps}>
      <Icon
        name={tileProps.isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={tileProps.isSelected ? 'chrome' : 'inputBorder'}
      />
      <View style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="strong">{plans[id]}</AppText>
          <AppText variant="caption" color="secondaryText">
            {terms[id]}
          </AppText>
        </View>
        <AppText variant="title">{price}</AppText>
      </View>
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
    borderRadius: radii.card,
  },
  details: { ...splitRowStyle, flex: 1, columnGap: spacing.sm },
  texts: { flexShrink: 1 },
});
