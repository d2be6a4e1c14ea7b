import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {EmptyState, PagedList, Screen} from '../../components';
import {stocktakesApi} from '../../features/stocktakes/stocktakesApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import {NewStocktakeSheet} from './components/NewStocktakeSheet';
import {StocktakeRow} from './components/StocktakeRow';

export function StocktakesScreen({
  navigation,
}: ScreenProps<'Stocktakes'>): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const query = stocktakesApi.useListStocktakesInfiniteQuery({});
  const newStocktake = {label: t('stocktakes.new'), onPress: sheet.open};
  const openStocktake = (stocktakeId: string): void =>
    navigation.navigate('Stocktake', {stocktakeId});
  return (
    <Screen
      title={t('stocktakes.title')}
      floatingActions={[{icon: 'add', ...newStocktake}]}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title={t('stocktakes.empty')}
            message={t('stocktakes.emptyHint')}
            action={newStocktake}
          />
        }
        getKey={({stocktake}) => stocktake.id}
        renderItem={summary => (
          <StocktakeRow
            {...summary}
            onPress={() => openStocktake(summary.stocktake.id)}
          />
        )}
      />
      {sheet.isOpen && (
        <NewStocktakeSheet onStarted={openStocktake} onClose={sheet.close} />
      )}
    </Screen>
  );
}
