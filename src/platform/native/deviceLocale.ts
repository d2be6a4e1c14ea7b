import {
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import type {DeviceLocale} from '../deviceLocale';

export function getNativeDeviceLocale(): DeviceLocale {
  return {
    languageCode: getLocales()[0].languageCode,
    currency: getCurrencies()[0],
    timeZone: getTimeZone(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
  };
}
