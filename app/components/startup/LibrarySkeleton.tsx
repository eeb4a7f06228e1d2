import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Wordmark } from '@/components/ui/Wordmark';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useMessages } from '@/providers/EnvironmentContext';

const TITLE_WIDTHS = ['70%', '45%', '60%', '50%'] as const;

export function LibrarySkeleton(): ReactElement {
  const { common } = useMessages();
  return (
    <Screen>
      <Header>
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        <Skeleton style={styles.total} />
      </Header>
      <Card accessible role="progressbar" aria-label={common.loading} style={styles.card}>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton style={styles.badge} />
            <View style={styles.texts}>
              <Skeleton style={[styles.textLine, { width }]} />
              <Skeleton style={styles.textLine} />
            </View>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  total: {
    height: 56,
    marginTop: 30,
    marginBottom: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.chromeRaised,
  },
  card: { margin: spacing.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  badge: { width: 40, height: 40, borderRadius: radii.pill, backgroundColor: colors.control },
  texts: { flex: 1, gap: spacing.sm },
  textLine: { width: '30%', height: 12, borderRadius: radii.pill, backgroundColor: colors.control },
});
