import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DateSheet } from '@/components/editor/DateSheet';
import { colors } from '@/constants/colors';
import type { DatePickerProps } from '@/interfaces/nativeViews.interface';

/** Stays open after a change, because the month and year wheels also report one. */
export function IosDatePicker({ value, onSelect, onClose }: DatePickerProps): ReactElement {
  return (
    <DateSheet onClose={onClose}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.accentText}
        value={value}
        onValueChange={(_event, date) => onSelect(date)}
        style={styles.picker}
      />
    </DateSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
