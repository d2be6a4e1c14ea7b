import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, ColourSwatch} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Stocktake} from '../../../database/schema/stocktakes';
import {sumCounts} from '../../../domain/stocktake';
import {stocktakesApi} from '../../../features/stocktakes/stocktakesApi';
import type {CountSheetRow} from '../../../services/stocktakes/countSheet.service';
import {getProductTitle, joinParts} from '../../../utils/text';
import type {CountEntry} from '../useCountEntry';
import {CountCard} from './CountCard';

interface BatchCountRowProps extends CountSheetRow {
  stocktake: Stocktake;
  entry: CountEntry;
}

export function BatchCountRow({
  batch,
  rollCount,
  ...cardProps
}: BatchCountRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatQuantity} = useFormatter();
  const {stocktake, product} = cardProps;
  const batchKey = {stocktakeId: stocktake.id, batchId: batch.id};
  const {currentData: lines = []} =
    stocktakesApi.useListCountedLinesQuery(batchKey);
  const rollLines = lines.filter(line => line.rollId !== null);
  return (
    <CountCard
      {...cardProps}
      target={{batchId: batch.id, rollId: null}}
      lines={lines}
      leading={<ColourSwatch colour={batch.colour} />}
      title={getProductTitle(product)}
      subtitle={joinParts(
        batch.colour,
        batch.batchNumber || formatDate(batch.receivedDate),
      )}>
      {rollCount > 0 && (
        <View className="-mb-2 flex-row items-center gap-2">
          <AppText variant="small" tone="success" className="flex-1">
            {rollLines.length > 0 &&
              joinParts(
                t('lines.rollCount', {count: rollLines.length}),
                formatQuantity(sumCounts(rollLines), product.unit),
              )}
          </AppText>
          <Button
            variant="link"
            label={t('stocktakes.countByRoll')}
            onPress={() =>
              navigation.dispatch(StackActions.push('Stocktake', batchKey))
            }
          />
        </View>
      )}
    </CountCard>
  );
}
