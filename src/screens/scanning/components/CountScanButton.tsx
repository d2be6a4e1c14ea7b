import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Stocktake} from '../../../database/schema/stocktakes';
import {AppError} from '../../../domain/errors';
import {isInScope} from '../../../domain/stocktake';
import {stocktakesApi} from '../../../features/stocktakes/stocktakesApi';
import {useCommand} from '../../../hooks/useCommand';
import type {CountEntry} from '../../stocktakes/useCountEntry';
import type {ScanOutcome} from '../useScanQueue';
import {useScanResolver} from '../useScanResolver';
import {ScanIconButton} from './ScanIconButton';

interface CountScanButtonProps {
  stocktake: Stocktake;
  entry: CountEntry;
  onSearch(text: string): void;
}

/** Counts a scanned roll, opens the count of a scanned batch, and searches for a scanned product. */
export function CountScanButton({
  stocktake,
  entry,
  onSearch,
}: CountScanButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const resolveScan = useScanResolver();
  const countRoll = useCommand(stocktakesApi.endpoints.countRoll);

  async function countGoods(code: string): Promise<ScanOutcome> {
    const {product, batch, roll, description} = await resolveScan(code);
    if (!isInScope(stocktake, product)) {
      throw new AppError('outsideStocktake', {product: product.name});
    }
    await entry.endEditing();
    if (roll) {
      const result = await countRoll({
        stocktakeId: stocktake.id,
        rollId: roll.id,
      });
      return {
        tone: result === 'counted' ? 'success' : 'warning',
        text: t(`documents.scanning.${result}`, {goods: description}),
      };
    }
    if (batch) {
      navigation.dispatch(
        StackActions.push('Stocktake', {
          stocktakeId: stocktake.id,
          batchId: batch.id,
        }),
      );
    } else {
      onSearch(product.code);
    }
    return 'finished';
  }

  return <ScanIconButton onScan={countGoods} />;
}
