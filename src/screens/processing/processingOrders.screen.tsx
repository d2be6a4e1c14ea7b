import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ChipChoice,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
} from '../../components';
import {processingApi} from '../../features/processing/processingApi';
import {
  PROCESSING_FILTERS,
  type ProcessingFilter,
} from '../../services/processing/orderList.service';
import {AtProcessorsCard} from './components/AtProcessorsCard';
import {ProcessingRow} from './components/ProcessingRow';

export function ProcessingOrdersScreen({
  navigation,
}: ScreenProps<'ProcessingOrders'>): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ProcessingFilter>('all');
  const query = processingApi.useListProcessingOrdersInfiniteQuery({
    search,
    filter,
  });
  const isFiltered = search !== '' || filter !== 'all';
  const newOrder = {
    label: t('processing.new'),
    onPress: () => navigation.navigate('ProcessingForm'),
  };

  function showOpenOrders(processorName: string): void {
    setSearch(processorName);
    setFilter('open');
  }

  return (
    <Screen
      title={t('processing.title')}
      floatingActions={[{icon: 'add', ...newOrder}]}>
      <PagedList
        query={query}
        controls={
          <>
            <SearchBar
              placeholder={t('processing.search')}
              value={search}
              onChange={setSearch}
            />
            <ChipChoice
              value={filter}
              onChange={setFilter}
              options={PROCESSING_FILTERS.map(value => ({
                value,
                label: t(`processing.filters.${value}`),
              }))}
            />
          </>
        }
        header={!isFiltered && <AtProcessorsCard onPick={showOpenOrders} />}
        isFiltered={isFiltered}
        empty={
          <EmptyState
            icon="color-fill-outline"
            title={t('processing.empty')}
            message={t('processing.emptyHint')}
            action={newOrder}
          />
        }
        getKey={({order}) => order.id}
        renderItem={summary => <ProcessingRow {...summary} />}
      />
    </Screen>
  );
}
