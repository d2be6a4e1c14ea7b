import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  EmptyState,
  ItemList,
  QueryView,
  Screen,
} from '../../components';
import {useFormatter, usePermission} from '../../context/shopContext';
import {describeError} from '../../domain/errors';
import {
  priceIndexApi,
  priceIndexServerApi,
} from '../../features/priceIndex/priceIndexApi';
import {PriceSharingCard} from './components/PriceSharingCard';
import {SeriesCard} from './components/SeriesCard';

interface CacheNoticeProps {
  fetchedAt: number;
  /** The failure of the last refresh. */
  error: unknown;
  onRetry(): void;
}

function CacheNotice({
  fetchedAt,
  error,
  onRetry,
}: CacheNoticeProps): ReactElement {
  const {t} = useTranslation();
  const time = useFormatter().formatInstant(fetchedAt);
  return error ? (
    <Banner
      tone="warning"
      text={t(
        describeError(error).code === 'needsNetwork'
          ? 'restock.prices.offline'
          : 'restock.prices.unavailable',
        {time},
      )}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  ) : (
    <AppText variant="caption" className="px-1">
      {t('restock.prices.fetched', {time})}
    </AppText>
  );
}

export function PriceIndexScreen(): ReactElement {
  const {t} = useTranslation();
  const canManageShop = usePermission('manageShop');
  const cacheQuery = priceIndexApi.useGetCachedPriceIndexQuery();
  const {error, refetch} = priceIndexServerApi.useRefreshPriceIndexQuery(
    undefined,
    {refetchOnMountOrArgChange: true},
  );
  return (
    <Screen title={t('restock.prices.title')}>
      <QueryView query={cacheQuery}>
        {cache => (
          <ItemList
            header={
              <>
                {cache && (
                  <CacheNotice
                    fetchedAt={cache.fetchedAt}
                    error={error}
                    onRetry={refetch}
                  />
                )}
                {canManageShop && <PriceSharingCard />}
              </>
            }
            items={cache?.series ?? []}
            getKey={series => series.id}
            renderItem={series => <SeriesCard series={series} />}
            empty={
              <QueryView query={cache ? cacheQuery : {error, refetch}}>
                {() => (
                  <EmptyState
                    icon="analytics-outline"
                    title={t('restock.prices.empty')}
                    message={t('restock.prices.emptyHint')}
                  />
                )}
              </QueryView>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
