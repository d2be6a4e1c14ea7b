import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ChipChoice,
  ChoiceField,
  Collapsible,
  FieldRow,
  ImageField,
  NumberField,
  Section,
  TextField,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {UNITS} from '../../../domain/enums';
import {productsApi} from '../../../features/products/productsApi';
import type {ValidatedForm} from '../../../hooks/useValidatedForm';
import {BarcodeField} from '../../scanning/components/BarcodeField';
import type {ProductOutput, ProductValues} from '../product.validation';

interface ProductFieldsProps {
  form: ValidatedForm<ProductValues, ProductOutput>;
}

export function MainProductFields({
  form: {control, setValue},
}: ProductFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {formatUnit, currencySymbol} = useFormatter();
  const {data: categories = []} = productsApi.useListProductCategoriesQuery();
  const [unit, category] = useWatch({control, name: ['unit', 'category']});
  const priceSuffix = `${currencySymbol}/${formatUnit(unit)}`;
  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} />
      <FieldRow>
        <TextField
          control={control}
          name="code"
          label={t('products.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="category"
          label={t('products.category')}
          isOptional
        />
      </FieldRow>
      {categories.length > 0 && (
        <ChipChoice
          options={categories.map(value => ({value, label: value}))}
          value={category}
          onChange={value => setValue('category', value, {shouldDirty: true})}
        />
      )}
      <ChoiceField
        control={control}
        name="unit"
        label={t('products.unit')}
        isSegmented
        options={UNITS.map(value => ({value, label: formatUnit(value)}))}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="listPrice"
          label={t('products.listPrice')}
          isOptional
          suffix={priceSuffix}
        />
        <NumberField
          control={control}
          name="cost"
          label={t('products.cost')}
          isOptional
          suffix={priceSuffix}
        />
      </FieldRow>
      <TextField
        control={control}
        name="colours"
        label={t('products.colours')}
        isOptional
        hint={t('products.coloursHint')}
      />
    </>
  );
}

export function SpecificationFields({
  form: {
    control,
    setValue,
    formState: {dirtyFields},
  },
}: ProductFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {formatUnit} = useFormatter();
  const unit = useWatch({control, name: 'unit'});
  return (
    <Section title={t('products.specification')}>
      <TextField
        control={control}
        name="composition"
        label={t('products.composition')}
        isOptional
      />
      <FieldRow>
        <NumberField
          control={control}
          name="widthCm"
          label={t('products.width')}
          isOptional
          suffix={t('products.centimetres')}
        />
        <NumberField
          control={control}
          name="gsm"
          label={t('products.gsm')}
          isOptional
          suffix={t('products.gramsPerSquareMetre')}
        />
      </FieldRow>
      <NumberField
        control={control}
        name="reorderPoint"
        label={t('products.reorderPoint')}
        isOptional
        hint={t('products.reorderPointHint')}
        suffix={formatUnit(unit)}
      />
      <ImageField control={control} name="photoKey" label={t('media.photo')} />
      <Collapsible
        title={t('products.moreDetails')}
        isForcedOpen={Boolean(
          dirtyFields.yarnCount || dirtyFields.density || dirtyFields.barcode,
        )}>
        <FieldRow>
          <TextField
            control={control}
            name="yarnCount"
            label={t('products.yarnCount')}
            isOptional
          />
          <TextField
            control={control}
            name="density"
            label={t('products.density')}
            isOptional
          />
        </FieldRow>
        <BarcodeField control={control} setValue={setValue} />
      </Collapsible>
    </Section>
  );
}
