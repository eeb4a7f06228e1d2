import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getIndent } from '@/components/library/indent';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { fontScales, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { TrashContentRow } from '@/core/library/trashRows';
import { formatYen, getSlipTotal } from '@/core/slip/amounts';
import { describePayee } from '@/locales/descriptions';
import { useIsLargeText, useMessages } from '@/providers/EnvironmentContext';

/** Aligns the contents with the title of their batch. */
const BATCH_TITLE_OFFSET = 64;

export function TrashContentItem({ row }: { row: TrashContentRow }): ReactElement {
  const messages = useMessages();
  const paddingLeft = (useIsLargeText() ? spacing.gutter : BATCH_TITLE_OFFSET) + getIndent(row.depth);
  return (
    <View accessible style={[styles.item, { paddingLeft }]}>
      {row.kind === 'slip' ? (
        <AppText variant="caption" color="secondaryText">
          {messages.common.slipNumber(row.slip.number)}
        </AppText>
      ) : (
        <Icon name="folder" size={16} color="accentText" />
      )}
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {row.kind === 'slip' ? describePayee(row.slip, messages) : row.folder.name}
      </AppText>
      {row.kind === 'slip' && (
        <AppText variant="control" maxScale={fontScales.control}>
          {formatYen(getSlipTotal(row.slip))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
});
