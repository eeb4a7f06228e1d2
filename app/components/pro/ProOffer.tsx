import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { spacing } from '@/constants/theme';
import { FREE_SLIP_LIMIT } from '@/core/entitlement/entitlement';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useProducts } from '@/hooks/useProducts';
import { usePurchases } from '@/hooks/usePurchases';
import type { Usage } from '@/hooks/useUsage';
import { useMessages } from '@/providers/EnvironmentContext';
import type { ProductId } from '@/schemas/entitlementSchema';

import { PlanList } from './PlanList';

export function ProOffer({ usage: { proStatus, liveSlipCount } }: { usage: Usage }): ReactElement {
  const { pro } = useMessages();
  const [productsState, reloadProducts] = useProducts();
  const { pendingRequest, purchaseProduct, restorePurchases } = usePurchases();
  const [preferredId, setPreferredId] = useState<ProductId>('pro_yearly');
  const productIds = productsState.status === 'loaded' ? productsState.products.map(({ id }) => id) : [];
  const selectedId = productIds.includes(preferredId) ? preferredId : productIds.at(0);
  const isPending = pendingRequest !== null;

  return (
    <>
      <ScreenBody>
        {proStatus === 'unverified' && <Notice message={pro.unverified} />}
        {proStatus === 'free' && liveSlipCount >= FREE_SLIP_LIMIT && <Notice message={pro.limitReached} />}
        <PlanList
          state={productsState}
          selectedId={selectedId}
          isLocked={isPending}
          onSelect={setPreferredId}
          onRetry={reloadProducts}
        />
      </ScreenBody>
      <View style={[styles.footer, useBottomPadding(spacing.sm)]}>
        {selectedId && (
          <Button
            label={pendingRequest === 'purchase' ? pro.buying : pro.buy[selectedId]}
            isBusy={pendingRequest === 'purchase'}
            disabled={isPending}
            onPress={() => purchaseProduct(selectedId)}
          />
        )}
        <Button
          label={pro.restore}
          variant="plain"
          size="small"
          isBusy={pendingRequest === 'restore'}
          disabled={isPending}
          onPress={restorePurchases}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
