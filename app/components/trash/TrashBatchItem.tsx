import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { MenuButton } from '@/components/ui/MenuButton';
import { colors } from '@/constants/colors';
import { fontScales, spacing } from '@/constants/theme';
import { getDaysLeft } from '@/core/library/trash';
import type { TrashBatchRow } from '@/core/library/trashRows';
import { formatYen, getSlipTotal } from '@/core/slip/amounts';
import type { TrashActions } from '@/hooks/useTrashActions';
import { useIsNarrowWindow } from '@/hooks/useWindowClass';
import { describePayee, describeTrashBatch } from '@/locales/descriptions';
import { useMessages, useServices } from '@/providers/EnvironmentContext';

const URGENT_DAYS_LEFT = 3;

interface TrashBatchItemProps {
  batch: TrashBatchRow;
  actions: TrashActions;
}

export function TrashBatchItem({ batch, actions }: TrashBatchItemProps): ReactElement {
  const messages = useMessages();
  const { common, trash } = messages;
  const isStacked = useIsNarrowWindow();
  const daysLeft = getDaysLeft(batch.deletedAt, useServices().getCurrentTime());
  const name = describeTrashBatch(batch, messages);
  const isSlip = batch.kind === 'slipBatch';

  return (
    <View style={[styles.item, !isStacked && styles.row]}>
      <View style={[styles.row, styles.summary, isStacked ? styles.stackedSummary : styles.fill]}>
        {isSlip ? <Badge text={String(batch.slip.number)} /> : <Badge icon="folder" tone="tint" />}
        <View style={styles.fill}>
          <AppText variant="row" numberOfLines={2}>
            {isSlip ? describePayee(batch.slip, messages) : name}
          </AppText>
          <AppText variant="caption" color="secondaryText" maxScale={fontScales.control}>
            {isSlip ? formatYen(getSlipTotal(batch.slip)) : common.slipCount(batch.slipCount)}
            {common.listSeparator}
            <Text style={daysLeft <= URGENT_DAYS_LEFT && styles.urgent}>{trash.daysLeft(daysLeft)}</Text>
          </AppText>
        </View>
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          label={trash.restore}
          aria-label={trash.restoreItem(name)}
          icon="arrow-undo"
          variant="neutral"
          size="small"
          onPress={() => actions.restoreBatch(batch)}
        />
        <MenuButton
          itemName={name}
          actions={[
            {
              title: trash.deleteNow,
              isDestructive: true,
              onSelect: () => actions.confirmDeleteBatch(batch),
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, gap: spacing.sm, paddingLeft: spacing.gap, paddingVertical: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  summary: { gap: spacing.gap },
  stackedSummary: { paddingRight: spacing.gap },
  actions: { justifyContent: 'flex-end' },
  urgent: { color: colors.danger, fontWeight: '700' },
});
