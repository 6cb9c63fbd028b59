import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { Language } from '@/lib/i18n/language';
import { toLocalIsoDate, toLocalNoon, type IsoDate } from '@/lib/model/iso-date';

export interface DatePickerProps {
  value: IsoDate;
  language: Language;
  accentColor: string;
  onChange: (date: IsoDate) => void;
  onClose: () => void;
}

/** While mounted it shows an inline calendar on iOS and a dialog on Android. */
export function SystemDatePicker({
  value,
  language,
  accentColor,
  onChange,
  onClose,
}: DatePickerProps) {
  const isInline = Platform.OS === 'ios';
  return (
    <DateTimePicker
      mode="date"
      display={isInline ? 'inline' : 'default'}
      value={toLocalNoon(value)}
      locale={language}
      accentColor={accentColor}
      onValueChange={(_event, date) => {
        // Android reopens the dialog if the picker is still mounted when `value` changes.
        if (!isInline) onClose();
        onChange(toLocalIsoDate(date));
      }}
      onDismiss={onClose}
    />
  );
}
