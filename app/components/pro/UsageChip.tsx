import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/theme';
import { FREE_SLIP_LIMIT } from '@/core/entitlement/entitlement';
import { useUsage } from '@/hooks/useUsage';
import { useMessages } from '@/providers/EnvironmentContext';

export function UsageChip({ onPress }: { onPress(): void }): ReactElement {
  const { pro } = useMessages();
  const { proStatus, liveSlipCount } = useUsage();
  const isPro = proStatus === 'pro';
  return (
    <Touchable
      aria-label={isPro ? pro.activeTitle : `${pro.freePlan}, ${pro.usage(liveSlipCount, FREE_SLIP_LIMIT)}`}
      onPress={onPress}
      style={styles.chip}
    >
      {isPro ? (
        <AppText variant="control" color="accent" maxScale={1}>
          {pro.name}
        </AppText>
      ) : (
        <AppText variant="label" color="chromeText" maxScale={1}>
          {pro.freeChip} <Text style={styles.count}>{liveSlipCount}</Text> / {FREE_SLIP_LIMIT}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.chromeRaised,
  },
  count: { color: colors.accent, fontWeight: '700' },
});
