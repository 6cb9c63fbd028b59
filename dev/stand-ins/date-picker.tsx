import type { DatePickerProps } from '@/lib/services/date-picker';

export function BrowserDatePicker({ value, accentColor, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Calendar"
      max="9999-12-31"
      defaultValue={value}
      style={{
        accentColor,
        padding: 14,
        fontSize: 16,
        borderRadius: 12,
        border: `1px solid ${accentColor}`,
      }}
      onChange={({ target }) => {
        if (target.value) onChange(target.value);
      }}
    />
  );
}
