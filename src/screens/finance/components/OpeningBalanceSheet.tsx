import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  Banner,
  ChoiceField,
  DateField,
  FormSheet,
  NumberField,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import type {LedgerEntry} from '../../../database/schema/ledger';
import {financeApi} from '../../../features/finance/financeApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {PartyKey} from '../../../services/finance/ledgerPostings';
import {createDecimalSchema, formatFieldValue} from '../../../utils/validation';
import {QuerySheet} from './QuerySheet';

interface OpeningBalanceSheetProps extends PartyKey {
  onClose(): void;
}

function OpeningBalanceForm({
  partyType,
  partyId,
  current,
  onClose,
}: OpeningBalanceSheetProps & {current: LedgerEntry | null}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {
    today,
    formatter: {scales, currencySymbol},
  } = useShop();
  const setOpeningBalance = useCommand(financeApi.endpoints.setOpeningBalance);
  const form = useValidatedForm({
    schema: v.object({
      isAdvance: v.boolean(),
      amount: createDecimalSchema(scales.money, 'nonNegative'),
      businessDate: v.string(),
    }),
    defaultValues: {
      isAdvance: current !== null && current.amount < 0,
      amount: formatFieldValue(
        current && Math.abs(current.amount),
        scales.money,
        scales.money,
      ),
      businessDate: current?.businessDate ?? today,
    },
    async onSubmit({isAdvance, amount, businessDate}) {
      await setOpeningBalance({
        partyType,
        partyId,
        amount: isAdvance ? -amount : amount,
        businessDate,
      });
      showToast(t('common.saved'));
      onClose();
    },
  });
  const {control} = form;
  return (
    <FormSheet
      form={form}
      icon="book-outline"
      title={t('finance.kinds.openingBalance')}
      subtitle={t('finance.opening.balanceHint')}
      onClose={onClose}>
      {current && <Banner text={t('finance.opening.changeHint')} />}
      <ChoiceField
        control={control}
        name="isAdvance"
        label={t('finance.kinds.openingBalance')}
        isLabelHidden
        isSegmented
        options={[
          {value: false, label: t(`finance.${partyType}.debt`)},
          {value: true, label: t(`finance.${partyType}.advance`)},
        ]}
      />
      <NumberField
        control={control}
        name="amount"
        label={t('common.amount')}
        suffix={currencySymbol}
        autoFocus
      />
      <DateField
        control={control}
        name="businessDate"
        label={t('common.date')}
        hint={t('finance.opening.dateHint')}
      />
    </FormSheet>
  );
}

/** Sets or changes a party's opening balance. It needs the permission `manageFinance`. */
export function OpeningBalanceSheet(
  props: OpeningBalanceSheetProps,
): ReactElement {
  const {t} = useTranslation();
  const query = financeApi.useFindOpeningBalanceQuery(props.partyId);
  return (
    <QuerySheet
      query={query}
      title={t('finance.kinds.openingBalance')}
      onClose={props.onClose}>
      {current => <OpeningBalanceForm {...props} current={current} />}
    </QuerySheet>
  );
}
