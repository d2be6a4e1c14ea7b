import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList, Screen, SearchBar} from '../../components';
import {productsApi} from '../../features/products/productsApi';
import {NoProducts} from '../products/components/NoProducts';
import {ProductStockCard} from './components/ProductStockCard';

export function StockScreen(): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const query = productsApi.useListProductsInfiniteQuery({search});
  return (
    <Screen title={t('common.tabs.Stock')}>
      <PagedList
        query={query}
        controls={
          <SearchBar
            placeholder={t('products.search')}
            value={search}
            onChange={setSearch}
          />
        }
        isFiltered={search !== ''}
        empty={<NoProducts />}
        getKey={({product}) => product.id}
        renderItem={stock => <ProductStockCard {...stock} />}
      />
    </Screen>
  );
}
