import { DateSheet } from '@/components/editor/DateSheet';
import { colors } from '@/constants/colors';
import { radii, UI_FONT_FAMILY } from '@/constants/theme';
import { parseCalendarDate, toCalendarDate } from '@/core/slip/calendarDate';
import type { DatePickerProps } from '@/interfaces/nativeViews.interface';
import { useMessages } from '@/providers/EnvironmentContext';
import type { CSSProperties, ReactElement } from 'react';

const INPUT_STYLE: CSSProperties = {
  padding: 14,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  font: `20px ${UI_FONT_FAMILY}`,
};

export function BrowserDatePicker({ value, onSelect, onClose }: DatePickerProps): ReactElement {
  const { editor } = useMessages();
  return (
    <DateSheet onClose={onClose}>
      <input
        type="date"
        required
        min="1900-01-01"
        max="2100-12-31"
        aria-label={editor.date}
        defaultValue={toCalendarDate(value)}
        onChange={({ target }) => target.validity.valid && onSelect(parseCalendarDate(target.value))}
        style={INPUT_STYLE}
      />
    </DateSheet>
  );
}
