import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Button,
  ChipChoice,
  EmptyState,
  PagedList,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import type {Stocktake} from '../../../database/schema/stocktakes';
import {stocktakesApi} from '../../../features/stocktakes/stocktakesApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import type {VarianceSummary} from '../../../services/stocktakes/variance.service';
import {joinParts} from '../../../utils/text';
import {CountResultRow} from './CountResultRow';
import {StocktakeRow} from './StocktakeRow';

function UncountedBanner({
  batchCount,
  countedBatchCount,
  uncountedRollCount,
}: VarianceSummary): ReactElement | null {
  const {t} = useTranslation();
  const goods = joinParts(
    batchCount > countedBatchCount &&
      t('stocktakes.batchCount', {count: batchCount - countedBatchCount}),
    uncountedRollCount > 0 && t('lines.rollCount', {count: uncountedRollCount}),
  );
  return goods ? (
    <Banner tone="warning" text={t('stocktakes.uncounted', {goods})} />
  ) : null;
}

function ReviewActions({
  stocktakeId,
  varianceCount,
}: {
  stocktakeId: string;
  varianceCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const {askConfirmation, showToast} = useFeedback();
  const resumeStocktake = useCommand(stocktakesApi.endpoints.resumeStocktake);
  const postStocktake = useCommand(stocktakesApi.endpoints.postStocktake);
  const resume = useAction(() => resumeStocktake(stocktakeId));
  const post = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('stocktakes.post.title'),
      message: t('stocktakes.post.message', {count: varianceCount}),
      confirmLabel: t('stocktakes.post.confirm'),
    });
    if (isConfirmed) {
      await postStocktake(stocktakeId);
      showToast(t('stocktakes.post.done'));
    }
  });
  return (
    <View className="gap-1 px-4 pb-3">
      <Button
        variant="link"
        label={t('stocktakes.resume')}
        isDisabled={post.isRunning}
        onPress={resume.run}
      />
      <Button
        label={t('stocktakes.post.action')}
        isBusy={post.isRunning}
        onPress={post.run}
      />
    </View>
  );
}

/** The counts of a stocktake that is in review or closed, beside the system quantities. */
export function VarianceList({
  stocktake,
}: {
  stocktake: Stocktake;
}): ReactElement {
  const {t} = useTranslation();
  const [isVarianceOnly, setIsVarianceOnly] = useState(true);
  const {currentData: summary} = stocktakesApi.useGetVarianceSummaryQuery(
    stocktake.id,
    {skip: stocktake.state !== 'review'},
  );
  const query = stocktakesApi.useListCountResultsInfiniteQuery({
    stocktakeId: stocktake.id,
    isVarianceOnly,
  });
  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            <StocktakeRow stocktake={stocktake} />
            {summary && <UncountedBanner {...summary} />}
            <ChipChoice
              value={isVarianceOnly}
              onChange={setIsVarianceOnly}
              options={[
                {value: true, label: t('stocktakes.variances')},
                {value: false, label: t('stocktakes.allCounts')},
              ]}
            />
          </>
        }
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('stocktakes.noVariances')}
          />
        }
        getKey={({id}) => id}
        renderItem={result => <CountResultRow {...result} />}
      />
      {summary && (
        <ReviewActions
          stocktakeId={stocktake.id}
          varianceCount={summary.varianceCount}
        />
      )}
    </>
  );
}
