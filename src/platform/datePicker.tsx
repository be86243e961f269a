import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { getLocalDay } from '@/domain/records/dateRange';
import { colors } from '@/theme';
import type { CalendarProps, DatePicker } from '@/types/datePicker';
import type { LocalDay } from '@/types/dateRange';

function pickDay(initialDay: LocalDay): Promise<LocalDay | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(initialDay),
      onValueChange: (_event, date) => resolve(getLocalDay(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

function Calendar({ value, onChange }: CalendarProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colors.primary}
      value={parseISO(value)}
      onValueChange={(_event, date) => onChange(getLocalDay(date))}
    />
  );
}

export const datePicker: DatePicker =
  Platform.OS === 'android' ? { type: 'dialog', pickDay } : { type: 'inline', Calendar };
