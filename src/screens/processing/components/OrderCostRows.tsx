import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Unit} from '../../../domain/enums';
import type {ProcessingCostDetails} from '../../../services/cost/processingCost.service';

/** The sum from which a processing order's output takes its cost, as the rows of a `Card`. */
export function OrderCostRows({
  cost,
  unit,
}: {
  cost: ProcessingCostDetails;
  unit: Unit;
}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatMoney, formatQuantity} = useFormatter();
  const {
    inputValue,
    fee,
    extras,
    valueAtProcessor,
    lostValue,
    outputQuantity,
    outputValue,
  } = cost;
  return (
    <>
      <DetailRow
        label={t('processing.inputs')}
        value={formatAmount(inputValue)}
      />
      {fee !== 0 && (
        <DetailRow label={t('processing.fee')} value={formatAmount(fee)} />
      )}
      {extras !== 0 && (
        <DetailRow
          label={t('processing.cost.extras')}
          value={formatAmount(extras)}
        />
      )}
      {lostValue !== 0 && (
        <DetailRow
          label={t('processing.writtenOff')}
          value={formatAmount(-lostValue)}
          tone="danger"
        />
      )}
      {outputQuantity > 0 && valueAtProcessor !== 0 && (
        <DetailRow
          label={t('processing.atProcessor')}
          value={formatAmount(-valueAtProcessor)}
        />
      )}
      {outputQuantity > 0 && (
        <DetailRow
          label={t('processing.cost.output', {
            quantity: formatQuantity(outputQuantity, unit),
          })}
          value={formatMoney(outputValue)}
        />
      )}
    </>
  );
}
