import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ChoiceField,
  FieldError,
  FormSheet,
  IconButton,
  ProductPickerSheet,
  Row,
  RowGroup,
  useField,
} from '../../../components';
import {STOCKTAKE_MODES} from '../../../domain/stocktake';
import {productsApi} from '../../../features/products/productsApi';
import {stocktakesApi} from '../../../features/stocktakes/stocktakesApi';
import {useCommand} from '../../../hooks/useCommand';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {getProductTitle} from '../../../utils/text';
import {SCOPE_KINDS, stocktakeSchema} from '../stocktake.validation';

interface NewStocktakeSheetProps {
  onStarted(stocktakeId: string): void;
  onClose(): void;
}

export function NewStocktakeSheet({
  onStarted,
  onClose,
}: NewStocktakeSheetProps): ReactElement {
  const {t} = useTranslation();
  const picker = useDisclosure();
  const {data: categories = []} = productsApi.useListProductCategoriesQuery();
  const startStocktake = useCommand(stocktakesApi.endpoints.startStocktake);
  const form = useValidatedForm({
    schema: stocktakeSchema,
    defaultValues: {
      mode: 'blind',
      scopeKind: 'all',
      category: '',
      products: [],
    },
    async onSubmit(input) {
      const stocktakeId = await startStocktake(input);
      onClose();
      onStarted(stocktakeId);
    },
  });
  const {control} = form;
  const [mode, scopeKind] = useWatch({control, name: ['mode', 'scopeKind']});
  const [products] = useField({control, name: 'products'});
  const listOtherProducts = (productId: string): typeof products.value =>
    products.value.filter(({id}) => id !== productId);
  return (
    <FormSheet
      form={form}
      icon="clipboard-outline"
      title={t('stocktakes.new')}
      submitLabel={t('stocktakes.start')}
      onClose={onClose}>
      <ChoiceField
        control={control}
        name="mode"
        isSegmented
        label={t('stocktakes.mode')}
        hint={t(`stocktakes.modeHints.${mode}`)}
        options={STOCKTAKE_MODES.map(value => ({
          value,
          label: t(`audit.choices.stocktakeMode.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="scopeKind"
        isSegmented
        label={t('stocktakes.scope')}
        options={SCOPE_KINDS.filter(
          value => value !== 'category' || categories.length > 0,
        ).map(value => ({value, label: t(`stocktakes.scopes.${value}`)}))}
      />
      {scopeKind === 'category' && (
        <ChoiceField
          control={control}
          name="category"
          label={t('stocktakes.scopes.category')}
          isLabelHidden
          options={categories.map(value => ({value, label: value}))}
        />
      )}
      {scopeKind === 'products' && (
        <>
          <RowGroup>
            {products.value.map(({id, title}) => (
              <Row
                key={id}
                isCompact
                title={title}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    label={t('lines.removeLine', {product: title})}
                    onPress={() => products.onChange(listOtherProducts(id))}
                  />
                }
              />
            ))}
          </RowGroup>
          <Button
            variant="secondary"
            icon="add"
            label={t('lines.addProduct')}
            onPress={picker.open}
          />
          <FieldError error={products.error} />
        </>
      )}
      {picker.isOpen && (
        <ProductPickerSheet
          onPick={product =>
            products.onChange([
              ...listOtherProducts(product.id),
              {id: product.id, title: getProductTitle(product)},
            ])
          }
          onClose={picker.close}
        />
      )}
    </FormSheet>
  );
}
