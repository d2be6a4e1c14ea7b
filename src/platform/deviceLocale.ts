export interface DeviceLocale {
  /** An ISO 639 code, such as `zh`. */
  languageCode: string;
  currency: string;
  timeZone: string;
  /** The mark on the device's decimal pad. */
  decimalSeparator: string;
}
