/**
 * `dialog`: mounting the picker opens a system dialog and renders nothing.
 * `inline`: the picker renders a calendar, and the caller supplies the sheet.
 */
export type DatePickerPresentation = 'dialog' | 'inline';

/** Every date is `YYYY-MM-DD`, and both bounds are inclusive. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  /** A BCP 47 tag. A `dialog` follows the system language instead. */
  language: string;
  /** A `dialog` follows the activity's night mode instead. */
  isDark: boolean;
  onChange(date: string): void;
  /** Called when a `dialog` closes without a selection. */
  onDismiss(): void;
}
