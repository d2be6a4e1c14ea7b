import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {DateField, FieldRow, FormSheet, NumberField} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import type {LedgerEntry} from '../../../database/schema/ledger';
import {PAYMENT_METHODS} from '../../../domain/enums';
import {financeApi} from '../../../features/finance/financeApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {splitIntoChunks} from '../../../utils/collections';
import {createDecimalSchema, formatFieldValue} from '../../../utils/validation';
import {QuerySheet} from './QuerySheet';

interface OpeningCashSheetProps {
  onClose(): void;
}

function OpeningCashForm({
  entries,
  onClose,
}: OpeningCashSheetProps & {entries: LedgerEntry[]}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {
    today,
    formatter: {scales, currencySymbol},
  } = useShop();
  const setOpeningCash = useCommand(financeApi.endpoints.setOpeningCash);
  const amountByMethod = new Map(
    entries.map(entry => [entry.paymentMethod, entry.cashAmount]),
  );
  const form = useValidatedForm({
    schema: v.object({
      amounts: v.record(
        v.string(),
        createDecimalSchema(scales.money, 'nonNegative', 0),
      ),
      businessDate: v.string(),
    }),
    defaultValues: {
      amounts: Object.fromEntries(
        PAYMENT_METHODS.map(method => [
          method,
          formatFieldValue(amountByMethod.get(method), scales.money),
        ]),
      ),
      businessDate: entries[0]?.businessDate ?? today,
    },
    async onSubmit(openingCash) {
      await setOpeningCash(openingCash);
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="wallet-outline"
      title={t('finance.kinds.openingCash')}
      subtitle={t('finance.opening.cashHint')}
      onClose={onClose}>
      {splitIntoChunks(PAYMENT_METHODS, 2).map(methods => (
        <FieldRow key={methods[0]}>
          {methods.map(method => (
            <NumberField
              key={method}
              control={form.control}
              name={`amounts.${method}`}
              label={t(`common.paymentMethods.${method}`)}
              suffix={currencySymbol}
            />
          ))}
        </FieldRow>
      ))}
      <DateField
        control={form.control}
        name="businessDate"
        label={t('common.date')}
      />
    </FormSheet>
  );
}

export function OpeningCashSheet({
  onClose,
}: OpeningCashSheetProps): ReactElement {
  const {t} = useTranslation();
  const query = financeApi.useListOpeningCashQuery();
  return (
    <QuerySheet
      query={query}
      title={t('finance.kinds.openingCash')}
      onClose={onClose}>
      {entries => <OpeningCashForm entries={entries} onClose={onClose} />}
    </QuerySheet>
  );
}
