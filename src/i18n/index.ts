import {createInstance, type i18n} from 'i18next';
import {formatDecimal} from '../utils/decimal';
import {QUANTITY_SCALE} from '../utils/scales';
import {formatMoney} from './formatter';
import {type Language, MESSAGES, type Messages} from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Messages};
  }
}

/**
 * An error sentence receives stored integers: it formats them with `{{total, money}}`, and with `{{available, quantity}}`
 * in the `unit` of its details.
 */
export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: {[language]: {translation: MESSAGES[language]}},
    initAsync: false,
    // React Native renders text literally, and the HTML builders escape on output.
    interpolation: {escapeValue: false},
  });
  translator.services.formatter?.add('money', (value, _language, {currency}) =>
    formatMoney(value, currency),
  );
  translator.services.formatter?.add(
    'quantity',
    (value, _language, {unit}: {unit: keyof Messages['common']['units']}) =>
      `${formatDecimal(value, QUANTITY_SCALE, {isGrouped: true})} ${MESSAGES[language].common.units[unit]}`,
  );
  return translator;
}
