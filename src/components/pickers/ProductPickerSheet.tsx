import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermission} from '../../context/shopContext';
import type {Product} from '../../database/schema/catalogue';
import {pickersApi} from '../../features/pickers/pickersApi';
import {productsApi} from '../../features/products/productsApi';
import {useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import {useDisclosure} from '../../hooks/useDisclosure';
import {IconButton} from '../controls/IconButton';
import {SearchBar} from '../controls/SearchBar';
import {EmptyState} from '../feedback/EmptyState';
import {Sheet} from '../layout/Sheet';
import {PagedList} from '../lists/PagedList';
import {NewProductSheet} from './NewProductSheet';
import {ProductChoice} from './ProductChoice';

interface ProductPickerSheetProps {
  onPick(product: Product, colour: string): void;
  onClose(): void;
}

/** Searches the products, recent choices first, and lets the owner create one. */
export function ProductPickerSheet({
  onPick,
  onClose,
}: ProductPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const canCreate = usePermission('manageProducts');
  const [search, setSearch] = useState('');
  const creation = useDisclosure();
  const query = productsApi.useListProductsInfiniteQuery({
    search,
    isRecentFirst: true,
  });
  const recordRecentChoice = useCommand(
    pickersApi.endpoints.recordRecentChoice,
  );
  const pick = useAction(async (product: Product, colour: string) => {
    await recordRecentChoice({entity: 'product', id: product.id});
    onClose();
    onPick(product, colour);
  });

  return (
    <Sheet
      title={t('common.pickers.product.choose')}
      isFullHeight
      onClose={onClose}>
      <PagedList
        query={query}
        controls={
          <SearchBar
            placeholder={t('products.search')}
            value={search}
            onChange={setSearch}
            action={
              canCreate && (
                <IconButton
                  icon="add"
                  isTinted
                  label={t('products.new')}
                  onPress={creation.open}
                />
              )
            }
          />
        }
        isFiltered={search !== ''}
        empty={
          <EmptyState
            icon="shirt-outline"
            title={t('products.empty')}
            message={t(
              canCreate ? 'products.emptyHint' : 'products.emptyHintForStaff',
            )}
          />
        }
        getKey={stock => stock.product.id}
        renderItem={stock => (
          <ProductChoice
            stock={stock}
            onPick={colour => pick.run(stock.product, colour)}
          />
        )}
      />
      {creation.isOpen && (
        <NewProductSheet
          name={search.trim()}
          onCreate={product => pick.run(product, '')}
          onClose={creation.close}
        />
      )}
    </Sheet>
  );
}
