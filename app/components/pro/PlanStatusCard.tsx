import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/colors';
import { spacing, splitRowStyle } from '@/constants/theme';
import { FREE_SLIP_LIMIT } from '@/core/entitlement/entitlement';
import { useUsage } from '@/hooks/useUsage';
import { describeEntitlement } from '@/locales/descriptions';
import { useMessages } from '@/providers/EnvironmentContext';

import { UsageMeter } from './UsageMeter';

export function PlanStatusCard({ onOpenPro }: { onOpenPro(): void }): ReactElement {
  const messages = useMessages();
  const { pro } = messages;
  const { proStatus, entitlement, liveSlipCount } = useUsage();
  const isPro = proStatus === 'pro';
  const titles = { free: pro.freePlan, pro: pro.activeTitle, unverified: pro.unverifiedStatus };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="section" color="chromeText">
            {titles[proStatus]}
          </AppText>
          <AppText variant="caption" color="chromeSecondaryText">
            {isPro ? describeEntitlement(entitlement, messages) : pro.usage(liveSlipCount, FREE_SLIP_LIMIT)}
          </AppText>
        </View>
        <Button label={isPro ? pro.details : pro.seePro} size="small" onPress={onOpenPro} />
      </View>
      {!isPro && <UsageMeter slipCount={liveSlipCount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.gutter, backgroundColor: colors.chromeRaised },
  row: { ...splitRowStyle, gap: spacing.sm },
  texts: { flexShrink: 1 },
});
