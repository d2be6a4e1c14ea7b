import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ChipChoice,
  EmptyState,
  PagedList,
  QueryView,
  Screen,
} from '../../components';
import {stockApi} from '../../features/stock/stockApi';
import {joinParts} from '../../utils/text';
import {MoveRow} from './components/MoveRow';
import {StockSummary} from './components/StockSummary';

export function StockHistoryScreen({
  navigation,
  route: {params},
}: ScreenProps<'StockHistory'>): ReactElement {
  const {t} = useTranslation();
  const detailsQuery = stockApi.useGetStockDetailsQuery(params);
  const historyQuery = stockApi.useListStockHistoryInfiniteQuery(params);
  return (
    <Screen title={t('stock.movements')}>
      <QueryView query={detailsQuery}>
        {details => (
          <PagedList
            query={historyQuery}
            controls={
              details.batches.length > 1 && (
                <ChipChoice
                  value={params.batchId}
                  onChange={batchId => navigation.setParams({batchId})}
                  options={[
                    {value: undefined, label: t('common.all')},
                    ...details.batches.map(({id, colour, batchNumber}) => ({
                      value: id,
                      label:
                        joinParts(colour, batchNumber) ||
                        t('lines.unnumberedBatch'),
                    })),
                  ]}
                />
              )
            }
            header={<StockSummary {...details} />}
            empty={
              <EmptyState
                icon="swap-vertical-outline"
                title={t('stock.noMovements')}
                message={t('stock.noMovementsHint')}
              />
            }
            getKey={({move}) => move.id}
            renderItem={row => <MoveRow product={details.product} {...row} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
