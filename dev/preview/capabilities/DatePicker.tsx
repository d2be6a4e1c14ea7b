import type {CSSProperties, ReactElement} from 'react';
import type {DatePickerProps} from '../../../src/platform/datePicker';

/** Renders the browser's date input, and reports only dates within the bounds. */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  language,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  const style: CSSProperties = {
    height: 56,
    padding: '0 16px',
    border: '1px solid GrayText',
    borderRadius: 12,
    background: 'transparent',
    font: '16px system-ui',
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <input
      type="date"
      aria-label="Date picker"
      required
      lang={language}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate ?? '9999-12-31'}
      style={style}
      onChange={({target}) => {
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}
