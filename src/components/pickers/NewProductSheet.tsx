import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {useShop} from '../../context/shopContext';
import type {Product} from '../../database/schema/catalogue';
import {UNITS} from '../../domain/enums';
import {pickersApi} from '../../features/pickers/pickersApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {requiredTextSchema} from '../../utils/validation';
import {ChoiceField, TextField} from '../forms/fields';
import {FormSheet} from '../forms/FormSheet';

interface NewProductSheetProps {
  name: string;
  onCreate(product: Product): void;
  onClose(): void;
}

const schema = v.object({
  name: requiredTextSchema,
  code: requiredTextSchema,
  unit: v.picklist(UNITS),
});

/** Creates a product with only its required fields, without leaving the document that needs it. */
export function NewProductSheet({
  name,
  onCreate,
  onClose,
}: NewProductSheetProps): ReactElement {
  const {t} = useTranslation();
  const {shop, formatter} = useShop();
  const createProduct = useCommand(pickersApi.endpoints.createPickedProduct);
  const form = useValidatedForm({
    schema,
    defaultValues: {name, code: '', unit: shop.lengthUnit},
    onSubmit: async fields => onCreate(await createProduct(fields)),
  });
  const {control} = form;
  return (
    <FormSheet
      form={form}
      title={t('products.new')}
      icon="shirt-outline"
      onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} />
      <TextField
        control={control}
        name="code"
        label={t('products.code')}
        autoCapitalize="characters"
      />
      <ChoiceField
        control={control}
        name="unit"
        label={t('products.unit')}
        isSegmented
        options={UNITS.map(value => ({
          value,
          label: formatter.formatUnit(value),
        }))}
      />
    </FormSheet>
  );
}
