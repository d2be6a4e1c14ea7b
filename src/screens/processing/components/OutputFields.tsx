import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DateField,
  FieldRow,
  NumberField,
  ProductPickerSheet,
  SelectInput,
  useField,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {stockApi} from '../../../features/stock/stockApi';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {getProductTitle} from '../../../utils/text';
import type {ProcessingForm} from '../processing.validation';
import {SuggestedTextField} from './SuggestedTextField';

export function OutputFields({form}: {form: ProcessingForm}): ReactElement {
  const {t} = useTranslation();
  const {formatUnit} = useFormatter();
  const picker = useDisclosure();
  const {control, setValue} = form;
  const [productField] = useField({control, name: 'outputProductId'});
  const product = stockApi.useGetProductStockQuery(
    productField.value || skipToken,
  ).currentData?.product;
  return (
    <>
      <SelectInput
        label={t('processing.form.outputProduct')}
        icon="shirt-outline"
        text={product && getProductTitle(product)}
        placeholder={t('common.pickers.product.choose')}
        error={productField.error}
        onPress={picker.open}
      />
      {product && (
        <SuggestedTextField
          form={form}
          name="outputColour"
          label={t('lines.colour')}
          suggestions={product.colours}
        />
      )}
      <FieldRow>
        <NumberField
          control={control}
          name="expectedQuantity"
          label={t('processing.form.expectedQuantity')}
          suffix={product && formatUnit(product.unit)}
        />
        <DateField
          control={control}
          name="expectedDate"
          label={t('processing.form.expectedDate')}
          allowsFuture
        />
      </FieldRow>
      {picker.isOpen && (
        <ProductPickerSheet
          onPick={({id}, colour) => {
            productField.onChange(id);
            setValue('outputColour', colour);
          }}
          onClose={picker.close}
        />
      )}
    </>
  );
}
