import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '@/interfaces/nativeViews.interface';

export function AndroidDatePicker({ value, onSelect, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange(_event, date) {
        onSelect(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}
