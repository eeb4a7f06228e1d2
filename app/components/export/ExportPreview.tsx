import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PagesDrawing } from '@/components/slip/PagesDrawing';
import { AppText } from '@/components/ui/AppText';
import { colors, shadows, slipColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import { toCsvRows } from '@/core/export/csv';
import type { ExportPlan } from '@/core/export/exportPlan';
import { getStampBoxSizeMm } from '@/core/layout/pageLayout';
import { fitSize } from '@/core/layout/zoom';
import type { Messages } from '@/locales/en';
import { useMessages } from '@/providers/EnvironmentContext';

import { CsvPreview } from './CsvPreview';

const MAX_PAGE_WIDTH = 264;
const PAGE_HEIGHT_RATIO = 0.21;

function describeOutput(
  { format, packaging, slips, pageSet, documents }: ExportPlan,
  messages: Messages['export'],
): string[] {
  const fileCount = packaging === 'oneFile' ? undefined : messages.fileCount(documents.length);
  if (format === 'csv')
    return [messages.csvEncoding, fileCount ?? messages.rowCount(slips.flatMap(toCsvRows).length)];

  const { pageSize, width, height } = pageSet.format;
  const hasStampBoxes = slips.some(({ stampCount }) => stampCount > 0);
  return [
    pageSize === 'slip' ? messages.slipPaper : messages.orientedPaper(pageSize, width > height),
    fileCount ?? messages.pageCount(pageSet.pages.length),
    ...(hasStampBoxes ? [messages.stampBoxSize(getStampBoxSizeMm(pageSet.format))] : []),
  ];
}

export const ExportPreview = memo(function ExportPreview({ plan }: { plan: ExportPlan }): ReactElement {
  const { common, export: messages } = useMessages();
  const { format, pages } = plan.pageSet;
  const height = useWindowDimensions().height * PAGE_HEIGHT_RATIO;

  return (
    <View style={styles.panel}>
      <View style={[styles.stage, { height }]}>
        {plan.format === 'csv' ? (
          <CsvPreview slips={plan.slips} />
        ) : (
          <View
            accessible
            role="img"
            aria-label={messages.firstPage}
            style={[styles.page, fitSize(format, { width: MAX_PAGE_WIDTH, height })]}
          >
            <PagesDrawing pageSet={{ format, pages: pages.slice(0, 1) }} />
          </View>
        )}
      </View>
      <AppText variant="label" isCentered>
        {describeOutput(plan, messages).join(common.listSeparator)}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        {plan.format === 'csv' ? messages.csvHint : messages.actualSizeHint}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { padding: spacing.gap, borderRadius: radii.card, backgroundColor: colors.background },
  stage: { alignItems: 'center', justifyContent: 'center', marginBottom: 10 },
  page: { backgroundColor: slipColors.paper, boxShadow: shadows.paper },
});
