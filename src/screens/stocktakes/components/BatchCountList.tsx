import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipChoice,
  EmptyState,
  PagedList,
  SearchBar,
} from '../../../components';
import type {Stocktake} from '../../../database/schema/stocktakes';
import {stocktakesApi} from '../../../features/stocktakes/stocktakesApi';
import {useCommand} from '../../../hooks/useCommand';
import {CountScanButton} from '../../scanning/components/CountScanButton';
import {useCountEntry} from '../useCountEntry';
import {BatchCountRow} from './BatchCountRow';
import {CountFooter} from './CountFooter';

export function BatchCountList({
  stocktake,
}: {
  stocktake: Stocktake;
}): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [uncountedAt, setUncountedAt] = useState<number>();
  const entry = useCountEntry(stocktake.id);
  const reviewStocktake = useCommand(stocktakesApi.endpoints.reviewStocktake);
  const {data: progress} = stocktakesApi.useGetCountProgressQuery(stocktake.id);
  const query = stocktakesApi.useListCountSheetInfiniteQuery({
    stocktakeId: stocktake.id,
    search,
    uncountedAt,
  });
  return (
    <>
      <PagedList
        query={query}
        hasInputs
        controls={
          <>
            <SearchBar
              placeholder={t('products.search')}
              value={search}
              onChange={setSearch}
              action={
                <CountScanButton
                  stocktake={stocktake}
                  entry={entry}
                  onSearch={setSearch}
                />
              }
            />
            <ChipChoice
              value={uncountedAt !== undefined}
              onChange={isUncountedOnly =>
                setUncountedAt(
                  isUncountedOnly ? progress?.lastCountedAt : undefined,
                )
              }
              options={[
                {value: false, label: t('common.all')},
                {value: true, label: t('stocktakes.notCounted')},
              ]}
            />
          </>
        }
        isFiltered={search !== ''}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('stocktakes.nothingToCount')}
            message={t('stocktakes.nothingToCountHint')}
          />
        }
        getKey={({batch}) => batch.id}
        renderItem={row => (
          <BatchCountRow {...row} stocktake={stocktake} entry={entry} />
        )}
      />
      {progress && (
        <CountFooter
          entry={entry}
          label={t('stocktakes.batchesCounted')}
          value={`${progress.countedBatchCount} / ${progress.batchCount}`}
          finishLabel={t('stocktakes.review')}
          onFinish={() => reviewStocktake(stocktake.id)}
        />
      )}
    </>
  );
}
