import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {IconButton, QueryView, Screen} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {stocktakesApi} from '../../features/stocktakes/stocktakesApi';
import {useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import {BatchCountList} from './components/BatchCountList';
import {RollCountList} from './components/RollCountList';
import {VarianceList} from './components/VarianceList';

export function StocktakeScreen({
  navigation,
  route,
}: ScreenProps<'Stocktake'>): ReactElement {
  const {stocktakeId, batchId} = route.params;
  const {t} = useTranslation();
  const {askConfirmation} = useFeedback();
  const query = stocktakesApi.useGetStocktakeQuery(stocktakeId);
  const cancelStocktake = useCommand(stocktakesApi.endpoints.cancelStocktake);
  const cancel = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('stocktakes.cancel.title'),
      message: t('stocktakes.cancel.message'),
      confirmLabel: t('stocktakes.cancel.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelStocktake(stocktakeId);
      navigation.goBack();
    }
  });
  const state = query.data?.state;
  const canCancel = !batchId && (state === 'counting' || state === 'review');
  return (
    <Screen
      title={t(batchId ? 'stocktakes.countByRoll' : 'stocktakes.stocktake')}
      headerAction={
        canCancel && (
          <IconButton
            icon="trash-outline"
            tone="onFill"
            label={t('stocktakes.cancel.action')}
            onPress={cancel.run}
          />
        )
      }>
      <QueryView query={query}>
        {stocktake => {
          if (stocktake.state !== 'counting') {
            return <VarianceList stocktake={stocktake} />;
          }
          return batchId ? (
            <RollCountList
              key={batchId}
              stocktake={stocktake}
              batchId={batchId}
            />
          ) : (
            <BatchCountList stocktake={stocktake} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
