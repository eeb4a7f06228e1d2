import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, shadows } from '@/constants/colors';
import { toCsvRows } from '@/core/export/csv';
import type { PrintableSlip } from '@/schemas/slipSchema';

const ROW_COUNT = 4;
const COLUMNS = [
  { name: 'No', flex: 2 },
  { name: 'Date', flex: 6 },
  { name: 'Payee', flex: 8 },
  { name: 'Amount', flex: 4 },
] as const;

/** The first rows and main columns of the file, as a spreadsheet shows them. */
export function CsvPreview({ slips }: { slips: readonly PrintableSlip[] }): ReactElement {
  const rows = slips.slice(0, ROW_COUNT).flatMap(toCsvRows);
  return (
    <View aria-hidden style={styles.table}>
      {Array.from({ length: ROW_COUNT + 1 }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.header]}>
          {COLUMNS.map(({ name, flex }) => (
            <AppText key={name} variant="tab" maxScale={1} numberOfLines={1} style={[styles.cell, { flex }]}>
              {rowIndex === 0 ? name : rows[rowIndex - 1]?.[name]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    alignSelf: 'stretch',
    maxHeight: 150,
    backgroundColor: colors.card,
    boxShadow: shadows.paper,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  header: { backgroundColor: colors.accentTint },
  cell: { paddingLeft: 8 },
});
