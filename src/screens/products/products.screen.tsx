import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  AppText,
  ArchiveFilter,
  CardRow,
  IconTile,
  MediaImage,
  PagedList,
  Screen,
  SearchBar,
} from '../../components';
import {useFormatter, usePermission} from '../../context/shopContext';
import {sumQuantities} from '../../domain/stockAllocation';
import {productsApi} from '../../features/products/productsApi';
import {useSpecificationText} from '../../hooks/useSpecificationText';
import {useStockText} from '../../hooks/useStockText';
import {getProductTitle} from '../../utils/text';
import {NoProducts} from './components/NoProducts';

export function ProductsScreen({
  navigation,
}: ScreenProps<'Products'>): ReactElement {
  const {t} = useTranslation();
  const {formatUnitPrice} = useFormatter();
  const getStockText = useStockText();
  const getSpecificationText = useSpecificationText();
  const canEdit = usePermission('manageProducts');
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const query = productsApi.useListProductsInfiniteQuery({search, archived});
  return (
    <Screen
      title={t('products.title')}
      floatingActions={[
        {
          icon: 'add',
          label: t('products.new'),
          permission: 'manageProducts',
          onPress: () => navigation.navigate('ProductForm'),
        },
      ]}>
      <PagedList
        query={query}
        controls={
          <>
            <SearchBar
              placeholder={t('products.search')}
              value={search}
              onChange={setSearch}
            />
            <ArchiveFilter value={archived} onChange={setArchived} />
          </>
        }
        isFiltered={search !== '' || archived}
        empty={<NoProducts />}
        getKey={({product}) => product.id}
        renderItem={({product, batches}) => (
          <CardRow
            title={getProductTitle(product)}
            leading={
              <MediaImage
                mediaKey={product.photoKey}
                label={t('media.photo')}
                size={44}
                fallback={<IconTile name="shirt-outline" size={44} />}
              />
            }
            subtitle={getSpecificationText(product)}
            value={
              product.listPrice === null
                ? undefined
                : formatUnitPrice(product.listPrice, product.unit)
            }
            trailing={
              <AppText variant="caption">
                {getStockText(product, sumQuantities(batches))}
              </AppText>
            }
            onPress={() =>
              navigation.navigate(canEdit ? 'ProductForm' : 'StockHistory', {
                productId: product.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
