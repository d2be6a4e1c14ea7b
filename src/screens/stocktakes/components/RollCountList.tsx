import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  ColourSwatch,
  ItemList,
  QueryView,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useFormatter} from '../../../context/shopContext';
import type {Stocktake} from '../../../database/schema/stocktakes';
import {sumCounts} from '../../../domain/stocktake';
import {stocktakesApi} from '../../../features/stocktakes/stocktakesApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {getProductTitle, joinParts} from '../../../utils/text';
import {useCountEntry} from '../useCountEntry';
import {CountCard} from './CountCard';
import {CountFooter} from './CountFooter';

/** Counts one batch, as a total or roll by roll. */
export function RollCountList({
  stocktake,
  batchId,
}: {
  stocktake: Stocktake;
  batchId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {askConfirmation} = useFeedback();
  const {formatQuantity} = useFormatter();
  const entry = useCountEntry(stocktake.id);
  const batchKey = {stocktakeId: stocktake.id, batchId};
  const query = stocktakesApi.useGetCountableBatchQuery(batchId);
  const {currentData: lines = []} =
    stocktakesApi.useListCountedLinesQuery(batchKey);
  const rollLines = lines.filter(line => line.rollId !== null);
  const countMissingRolls = useCommand(
    stocktakesApi.endpoints.countMissingRolls,
  );
  const markMissing = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('stocktakes.missingRolls.title'),
      message: t('stocktakes.missingRolls.message'),
      confirmLabel: t('stocktakes.missingRolls.confirm'),
    });
    if (isConfirmed) {
      await entry.endEditing();
      await countMissingRolls(batchKey);
    }
  });
  return (
    <QueryView query={query}>
      {({product, batch, quantity, rolls}) => {
        const cardProps = {stocktake, entry, product, lines};
        return (
          <>
            <ItemList
              hasInputs
              header={
                <>
                  <CountCard
                    {...cardProps}
                    target={{batchId, rollId: null}}
                    quantity={quantity}
                    leading={<ColourSwatch colour={batch.colour} />}
                    title={getProductTitle(product)}
                    subtitle={joinParts(batch.colour, batch.batchNumber)}
                  />
                  {rolls.length > 0 && (
                    <AppText variant="caption" className="px-1">
                      {t('stocktakes.totalOrRolls')}
                    </AppText>
                  )}
                  {rollLines.length > 0 && rollLines.length < rolls.length && (
                    <Button
                      variant="secondary"
                      label={t('stocktakes.missingRolls.action')}
                      onPress={markMissing.run}
                    />
                  )}
                </>
              }
              // A blind count keeps the order of the roll numbers, which does not reveal the used-up rolls.
              items={
                stocktake.mode === 'blind'
                  ? rolls
                  : [...rolls].sort(
                      (first, second) =>
                        Number(first.quantity === 0) -
                        Number(second.quantity === 0),
                    )
              }
              getKey={roll => roll.id}
              renderItem={roll => (
                <CountCard
                  {...cardProps}
                  target={{batchId, rollId: roll.id}}
                  quantity={roll.quantity}
                  title={t('lines.roll', {number: roll.rollNumber})}
                />
              )}
              empty={
                <AppText variant="caption" className="px-5">
                  {t('stocktakes.noRolls')}
                </AppText>
              }
            />
            <CountFooter
              entry={entry}
              label={
                rollLines.length > 0
                  ? t('lines.rollCount', {count: rollLines.length})
                  : t('common.total')
              }
              value={
                lines.length > 0
                  ? formatQuantity(sumCounts(lines), product.unit)
                  : t('stocktakes.notCounted')
              }
              finishLabel={t('common.done')}
              onFinish={() => navigation.goBack()}
            />
          </>
        );
      }}
    </QueryView>
  );
}
