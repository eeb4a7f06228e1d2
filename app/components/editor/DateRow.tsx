import { subDays } from 'date-fns/subDays';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SelectField } from '@/components/ui/SelectField';
import { spacing } from '@/constants/theme';
import { parseCalendarDate, toCalendarDate } from '@/core/slip/calendarDate';
import { useMessages, useServices } from '@/providers/EnvironmentContext';

interface DateRowProps {
  date: string;
  onChange(date: string): void;
  onOpenPicker(): void;
}

export function DateRow({ date, onChange, onOpenPicker }: DateRowProps): ReactElement {
  const { dates, editor } = useMessages();
  const { getCurrentTime } = useServices();
  const getPastDate = (dayCount: number): string => toCalendarDate(subDays(getCurrentTime(), dayCount));

  return (
    <View style={styles.row}>
      <SelectField
        label={editor.date}
        icon="calendar-outline"
        value={dates.field(parseCalendarDate(date))}
        onPress={onOpenPicker}
        style={styles.field}
      />
      <View style={styles.row}>
        <Chip
          label={editor.today}
          isSelected={date === getPastDate(0)}
          onSelect={() => onChange(getPastDate(0))}
        />
        <Chip
          label={editor.yesterday}
          isSelected={date === getPastDate(1)}
          onSelect={() => onChange(getPastDate(1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    maxWidth: '100%',
  },
  field: { flexGrow: 1, maxWidth: '100%' },
});
