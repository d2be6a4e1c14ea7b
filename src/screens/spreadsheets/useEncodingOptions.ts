import {useTranslation} from 'react-i18next';
import type {ImportOptions} from '../../api/spreadsheets';
import type {Option} from '../../components';

/** The choices for a file that is not UTF-8, the likeliest first. */
const ENCODINGS = ['gb18030', 'big5', 'windows-1252', 'utf-16le'] as const;

export function useEncodingOptions(): Option<ImportOptions['encoding']>[] {
  const {t} = useTranslation();
  return ENCODINGS.map(value => ({
    value,
    label: t(`spreadsheets.import.encodings.${value}`),
  }));
}
