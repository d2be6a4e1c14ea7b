import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../context/runtimeContext';
import {removeDuplicates} from '../../utils/collections';
import {COMMON_CURRENCIES, getCurrencySymbol} from '../../utils/currencies';
import {joinParts} from '../../utils/text';
import {OptionInput} from './OptionInput';

export function CurrencyInput(props: {
  value: string;
  onChange(currency: string): void;
}): ReactElement {
  const {t} = useTranslation();
  const {deviceLocale} = useRuntime().dependencies;
  const options = removeDuplicates([
    props.value,
    deviceLocale.currency,
    ...COMMON_CURRENCIES,
  ]).map(value => ({
    value,
    label: joinParts(...removeDuplicates([value, getCurrencySymbol(value)])),
  }));
  return (
    <OptionInput {...props} label={t('settings.currency')} options={options} />
  );
}
