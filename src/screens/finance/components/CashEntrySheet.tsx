import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {ChoiceField, FormSheet, PaymentMethodField} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import {
  CASH_CATEGORIES,
  type CashCategory,
  type CashEntryKind,
} from '../../../domain/ledger';
import {financeApi} from '../../../features/finance/financeApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {
  createMoneyFieldSchemas,
  createMoneyValues,
} from '../finance.validation';
import {KIND_ICONS} from './EntryRow';
import {AmountField, DateAndNoteFields} from './moneyFields';

interface CashEntrySheetProps {
  kind: CashEntryKind;
  onClose(): void;
}

/** Records an income or an expense. */
export function CashEntrySheet({
  kind,
  onClose,
}: CashEntrySheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {today, formatter} = useShop();
  const recordCashEntry = useCommand(financeApi.endpoints.recordCashEntry);
  const categories: readonly CashCategory[] = CASH_CATEGORIES[kind];
  const form = useValidatedForm({
    schema: v.object({
      ...createMoneyFieldSchemas(formatter.scales),
      category: v.picklist(categories),
    }),
    defaultValues: {...createMoneyValues(today), category: 'other'},
    async onSubmit(entry) {
      await recordCashEntry({...entry, kind});
      showToast(t('common.saved'));
      onClose();
    },
  });
  const {control} = form;
  return (
    <FormSheet
      form={form}
      icon={KIND_ICONS[kind].name}
      title={t(`finance.kinds.${kind}`)}
      onClose={onClose}>
      <AmountField control={control} label={t('common.amount')} />
      <PaymentMethodField control={control} name="paymentMethod" />
      <ChoiceField
        control={control}
        name="category"
        label={t('finance.cash.category')}
        options={categories.map(value => ({
          value,
          label: t(`finance.categories.${value}`),
        }))}
      />
      <DateAndNoteFields control={control} />
    </FormSheet>
  );
}
