import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ScrollBody} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {OrderPrefill} from '../../../domain/orderPrefill';
import type {UnfinishedOrderChoice} from '../hooks/useOrderStart';
import {type OrderValues, calculatePartialTotal} from '../order.validation';

interface UnfinishedOrderPromptProps {
  values: OrderValues;
  prefill: OrderPrefill;
  onChoose(choice: UnfinishedOrderChoice): void;
}

export function UnfinishedOrderPrompt({
  values,
  prefill,
  onChoose,
}: UnfinishedOrderPromptProps): ReactElement {
  const {t} = useTranslation();
  const {scales, formatMoney} = useFormatter();
  // A draft's deposit and approval belong to its id, so its lines cannot move to another order.
  const canAppend = prefill.id === undefined && prefill.lines !== undefined;
  return (
    <ScrollBody
      footer={
        <>
          <Button
            label={t('sales.unfinished.resume')}
            onPress={() => onChoose('resume')}
          />
          {canAppend && (
            <Button
              variant="secondary"
              label={t('sales.unfinished.append')}
              onPress={() => onChoose('append')}
            />
          )}
          <Button
            variant="secondaryDanger"
            label={t('sales.unfinished.replace')}
            onPress={() => onChoose('replace')}
          />
        </>
      }>
      <EmptyState
        icon="create-outline"
        tone="warning"
        title={t('sales.unfinished.title')}
        message={t('sales.unfinished.message', {
          count: values.lines.length,
          total: formatMoney(calculatePartialTotal(values, scales)),
        })}
      />
    </ScrollBody>
  );
}
