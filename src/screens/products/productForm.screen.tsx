import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {ArchiveButton, FormBody, QueryView, Screen} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useShop} from '../../context/shopContext';
import type {Product} from '../../database/schema/catalogue';
import {productsApi} from '../../features/products/productsApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {LabelRecognition} from './components/LabelRecognition';
import {OpeningStockFields} from './components/OpeningStockFields';
import {
  MainProductFields,
  SpecificationFields,
} from './components/ProductFields';
import {createProductSchema, createProductValues} from './product.validation';

function ProductForm({product}: {product?: Product}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const {shop, formatter} = useShop();
  const createProduct = useCommand(productsApi.endpoints.createProduct);
  const updateProduct = useCommand(productsApi.endpoints.updateProduct);
  const form = useValidatedForm({
    schema: createProductSchema(formatter.scales),
    defaultValues: createProductValues(
      product ?? {unit: shop.lengthUnit},
      formatter.scales,
    ),
    async onSubmit({lines, ...fields}, editedFields) {
      await (product
        ? updateProduct({...editedFields, id: product.id})
        : createProduct({...fields, openingStock: lines}));
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormBody form={form}>
      <LabelRecognition form={form} />
      <MainProductFields form={form} />
      {!product && <OpeningStockFields form={form} />}
      <SpecificationFields form={form} />
      {product && (
        <ArchiveButton
          isArchived={product.archived}
          onChange={archived => updateProduct({id: product.id, archived})}
        />
      )}
    </FormBody>
  );
}

export function ProductFormScreen({
  route: {params},
}: ScreenProps<'ProductForm'>): ReactElement {
  const {t} = useTranslation();
  const query = productsApi.useGetProductDetailsQuery(
    params?.productId ?? skipToken,
  );
  return (
    <Screen title={t(params ? 'products.edit' : 'products.new')}>
      {params ? (
        <QueryView query={query}>
          {({product}) => <ProductForm product={product} />}
        </QueryView>
      ) : (
        <ProductForm />
      )}
    </Screen>
  );
}
