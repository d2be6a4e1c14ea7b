import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, QueryView, Screen, Skeleton} from '../../components';
import {restockApi} from '../../features/restock/restockApi';
import {SuggestionList} from './components/SuggestionList';

export function RestockScreen(): ReactElement {
  const {t} = useTranslation();
  // Planning again on every return to the screen counts the purchase order that was just created.
  const query = restockApi.useGetRestockPlanQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen title={t('restock.title')}>
      {query.isFetching ? (
        <Skeleton />
      ) : (
        <QueryView query={query}>
          {plan => (
            <SuggestionList
              plan={plan}
              header={
                plan.fallbackCause && (
                  <Banner
                    tone="warning"
                    text={t('restock.fallback.notice', {
                      cause: t(
                        plan.fallbackCause === 'needsNetwork'
                          ? 'restock.fallback.offline'
                          : 'restock.fallback.unavailable',
                      ),
                    })}
                    action={{label: t('common.retry'), onPress: query.refetch}}
                  />
                )
              }
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
