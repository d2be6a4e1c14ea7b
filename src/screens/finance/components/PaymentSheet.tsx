import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormSheet, PaymentMethodField, SwitchRow} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import {allocateCredit} from '../../../domain/billAllocation';
import {canWriteOff} from '../../../domain/ledger';
import type {Money} from '../../../domain/numbers';
import {financeApi} from '../../../features/finance/financeApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {PartyKey} from '../../../services/finance/ledgerPostings';
import {parseDecimal} from '../../../utils/decimal';
import {joinParts} from '../../../utils/text';
import {
  createMoneyFieldSchemas,
  createMoneyValues,
} from '../finance.validation';
import {AllocationCard} from './AllocationCard';
import {AmountField, DateAndNoteFields} from './moneyFields';

interface PaymentSheetProps extends PartyKey {
  partyName: string;
  /** The document, or for a deposit the draft, that the money applies to first. */
  billId?: string;
  /** What is open on that document, or else the party's balance. */
  openAmount: Money;
  onClose(): void;
}

/** Records money received from a customer or paid to a supplier. */
export function PaymentSheet({
  partyType,
  partyId,
  partyName,
  billId,
  openAmount,
  onClose,
}: PaymentSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {
    today,
    shop,
    session,
    formatter: {scales, formatMoney},
  } = useShop();
  const {data: bills} = financeApi.useListPayableBillsQuery({partyId, billId});
  const recordPayment = useCommand(financeApi.endpoints.recordPayment);
  const form = useValidatedForm({
    schema: v.object({
      ...createMoneyFieldSchemas(scales),
      writeOffAmount: v.number(),
    }),
    defaultValues: {...createMoneyValues(today), writeOffAmount: 0},
    async onSubmit({writeOffAmount, ...payment}) {
      const {remainder} = allocateCredit(bills ?? [], payment.amount, billId);
      await recordPayment({
        ...payment,
        partyType,
        partyId,
        billId,
        // The switch confirms one figure, and turns off when the remainder becomes another.
        writeOffAmount: writeOffAmount === remainder ? remainder : 0,
      });
      showToast(t('finance.payment.saved'));
      onClose();
    },
  });
  const {control, setValue} = form;
  const [amountText, confirmedAmount] = useWatch({
    control,
    name: ['amount', 'writeOffAmount'],
  });
  const amount = parseDecimal(amountText, scales.money) ?? 0;
  const allocation =
    bills && amount > 0 && allocateCredit(bills, amount, billId);
  return (
    <FormSheet
      form={form}
      icon="cash-outline"
      title={t(`finance.${partyType}.paymentTitle`)}
      subtitle={joinParts(
        partyName,
        openAmount > 0 &&
          t('finance.payment.open', {amount: formatMoney(openAmount)}),
      )}
      submitLabel={t('finance.payment.save')}
      onClose={onClose}>
      <AmountField
        control={control}
        label={t(`finance.${partyType}.paymentAmount`)}
        fullAmount={openAmount}
      />
      <PaymentMethodField control={control} name="paymentMethod" />
      {allocation && (
        <AllocationCard allocation={allocation}>
          {allocation.remainder > 0 &&
            canWriteOff(
              session.role,
              allocation.remainder,
              shop.writeOffCap,
            ) && (
              <SwitchRow
                label={t('finance.payment.writeOffRemainder', {
                  amount: formatMoney(allocation.remainder),
                })}
                value={confirmedAmount === allocation.remainder}
                onChange={isOn =>
                  setValue('writeOffAmount', isOn ? allocation.remainder : 0)
                }
              />
            )}
        </AllocationCard>
      )}
      <DateAndNoteFields control={control} />
    </FormSheet>
  );
}
