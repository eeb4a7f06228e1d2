import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import type { ProductsState } from '@/hooks/useProducts';
import { useMessages } from '@/providers/EnvironmentContext';
import type { ProductId } from '@/schemas/entitlementSchema';

import { PlanOption } from './PlanOption';

interface PlanListProps {
  state: ProductsState;
  selectedId?: ProductId;
  isLocked: boolean;
  onSelect(productId: ProductId): void;
  onRetry(): void;
}

export function PlanList({ state, selectedId, isLocked, onSelect, onRetry }: PlanListProps): ReactElement {
  const { common, pro } = useMessages();

  switch (state.status) {
    case 'loading':
      return (
        <StatusView
          illustration={<ActivityIndicator aria-label={common.loading} size="large" color={colors.text} />}
          title={pro.loadingPlans}
          message={pro.neverLocked}
        />
      );
    case 'unavailable':
      return (
        <StatusView
          illustration="cloud-offline-outline"
          title={pro.unavailableTitle}
          message={pro.unavailableMessage}
        >
          <Button label={common.retry} icon="refresh" onPress={onRetry} />
        </StatusView>
      );
    case 'loaded':
      return (
        <>
          <View role="radiogroup" aria-label={pro.planGroup} style={styles.plans}>
            {state.products.map((product) => (
              <PlanOption
                key={product.id}
                product={product}
                isSelected={product.id === selectedId}
                disabled={isLocked && product.id !== selectedId}
                onSelect={() => onSelect(product.id)}
              />
            ))}
          </View>
          {[pro.renewalNote, pro.neverLocked].map((note) => (
            <AppText key={note} variant="caption" color="secondaryText" isCentered style={styles.note}>
              {note}
            </AppText>
          ))}
        </>
      );
  }
}

const styles = StyleSheet.create({
  plans: { gap: spacing.gap },
  note: { paddingHorizontal: spacing.sm },
});
