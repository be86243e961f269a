import { colors, fonts, radii, sizes, spacing } from '@/theme';
import type { CalendarProps, DatePicker } from '@/types/datePicker';

const INPUT_STYLE = {
  alignSelf: 'stretch',
  height: sizes.touchTarget,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.input,
  font: `16px ${fonts.regular}`,
};

/** Like a phone's calendar, it reports complete dates only. */
function Calendar({ value, onChange }: CalendarProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      required
      min="1900-01-01"
      max="2100-12-31"
      style={INPUT_STYLE}
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export const datePicker: DatePicker = { type: 'inline', Calendar };
