import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components';
import type {ValidatedForm} from '../../../hooks/useValidatedForm';
import type {
  ProductOutput,
  ProductValues,
} from '../../products/product.validation';
import type {ScanOutcome} from '../useScanQueue';
import {useScanSheet} from '../useScanSheet';
import {ScanSheet} from './ScanSheet';

export function BarcodeField({
  control,
  setValue,
}: Pick<
  ValidatedForm<ProductValues, ProductOutput>,
  'control' | 'setValue'
>): ReactElement {
  const {t} = useTranslation();
  const sheet = useScanSheet();

  async function fillBarcode(code: string): Promise<ScanOutcome> {
    setValue('barcode', code, {shouldDirty: true});
    return 'finished';
  }

  return (
    <>
      <TextField
        control={control}
        name="barcode"
        label={t('products.barcode')}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
        action={{label: t('common.scan'), onPress: sheet.open}}
      />
      {sheet.isOpen && <ScanSheet onScan={fillBarcode} onClose={sheet.close} />}
    </>
  );
}
