import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  SearchBar,
} from '../../../components';
import {usePermittedItems, useShop} from '../../../context/shopContext';
import type {Permission} from '../../../domain/permissions';
import {productsApi} from '../../../features/products/productsApi';
import {stockApi} from '../../../features/stock/stockApi';
import type {
  StockCondition,
  StockFilter,
} from '../../../services/stock/stockList.service';
import {NoProducts} from '../../products/components/NoProducts';
import {StockScanButton} from '../../scanning/components/StockScanButton';
import {BlindCountBanner} from './BlindCountBanner';
import {ProductStockCard} from './ProductStockCard';

const CONDITIONS: {condition: StockCondition; permission?: Permission}[] = [
  {condition: 'low'},
  {condition: 'negative'},
  {condition: 'atProcessor', permission: 'manageStock'},
];

export function StockList({
  initialCondition,
}: {
  initialCondition?: StockCondition;
}): ReactElement {
  const {t} = useTranslation();
  const {hiddenScopes} = useShop();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Omit<StockFilter, 'search'>>({
    condition: initialCondition,
  });
  const conditions = usePermittedItems(CONDITIONS);
  const {data: categories = []} = productsApi.useListProductCategoriesQuery();
  const query = stockApi.useListStockInfiniteQuery({search, ...filter});
  return (
    <PagedList
      query={query}
      controls={
        <>
          <SearchBar
            placeholder={t('products.search')}
            value={search}
            onChange={setSearch}
            action={<StockScanButton />}
          />
          <ChipRow>
            <Chip
              label={t('common.all')}
              isSelected={!filter.condition && !filter.category}
              onPress={() => setFilter({})}
            />
            {conditions.map(({condition}) => (
              <Chip
                key={condition}
                label={t(`stock.conditions.${condition}`)}
                isSelected={filter.condition === condition}
                onPress={() => setFilter({condition})}
              />
            ))}
            {categories.map(category => (
              <Chip
                key={category}
                label={category}
                isSelected={filter.category === category}
                onPress={() => setFilter({category})}
              />
            ))}
          </ChipRow>
        </>
      }
      header={hiddenScopes.length > 0 && <BlindCountBanner />}
      isFiltered={search !== '' || filter.category !== undefined}
      empty={
        filter.condition ? (
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t(`stock.noneInCondition.${filter.condition}`)}
            action={{label: t('stock.showAll'), onPress: () => setFilter({})}}
          />
        ) : (
          <NoProducts />
        )
      }
      getKey={({product}) => product.id}
      renderItem={stock => <ProductStockCard {...stock} />}
    />
  );
}
