import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Wordmark } from '@/components/ui/Wordmark';
import { fontScales, spacing } from '@/constants/theme';
import { FREE_SLIP_LIMIT } from '@/core/entitlement/entitlement';
import type { Usage } from '@/hooks/useUsage';
import { useIsShortWindow } from '@/hooks/useWindowClass';
import { useIsLargeText, useMessages } from '@/providers/EnvironmentContext';

import { UsageMeter } from './UsageMeter';

interface ProHeaderProps {
  usage: Usage;
  onClose(): void;
}

export function ProHeader({ usage: { proStatus, liveSlipCount }, onClose }: ProHeaderProps): ReactElement {
  const { common, pro } = useMessages();
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortWindow() || isLargeText;
  return (
    <Header>
      <View style={[styles.titles, isCompact && styles.compactTitles]}>
        <IconButton icon="close" label={common.close} onPress={() => onClose()} />
        <View>
          <Wordmark isPro />
          {!isCompact && <AppText color="chromeText">{pro.tagline}</AppText>}
        </View>
      </View>
      {proStatus !== 'pro' && (
        <View accessible style={styles.usage}>
          <View style={styles.usageLabels}>
            <AppText variant="caption" color="chromeSecondaryText" maxScale={fontScales.chrome}>
              {pro.freeUsage}
            </AppText>
            <AppText variant="strong" color="chromeText" maxScale={fontScales.chrome}>
              {liveSlipCount}/{FREE_SLIP_LIMIT}
            </AppText>
          </View>
          <UsageMeter slipCount={liveSlipCount} />
        </View>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  titles: { alignItems: 'flex-start', gap: spacing.gap, paddingBottom: spacing.xs },
  compactTitles: { flexDirection: 'row', alignItems: 'center', paddingBottom: 0 },
  usage: { gap: spacing.sm, paddingBottom: spacing.sm },
  usageLabels: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
