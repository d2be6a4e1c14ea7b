import {useTranslation} from 'react-i18next';

export function useBatchText(): (batch: {batchNumber: string}) => string {
  const {t} = useTranslation();
  return ({batchNumber}) =>
    batchNumber
      ? t('lines.numberedBatch', {number: batchNumber})
      : t('lines.unnumberedBatch');
}
