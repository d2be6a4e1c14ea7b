import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Banner, FormSheet} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import {financeApi} from '../../../features/finance/financeApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {PartyAccount} from '../../../services/finance/partyAccounts.service';
import {joinParts} from '../../../utils/text';
import {createMoneyFieldSchemas} from '../finance.validation';
import {AmountField, DateAndNoteFields} from './moneyFields';

interface WriteOffSheetProps {
  account: PartyAccount;
  onClose(): void;
}

export function WriteOffSheet({
  account: {partyType, partyId, name, openAmount},
  onClose,
}: WriteOffSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {today, formatter} = useShop();
  const writeOffBalance = useCommand(financeApi.endpoints.writeOffBalance);
  const form = useValidatedForm({
    schema: v.omit(v.object(createMoneyFieldSchemas(formatter.scales)), [
      'paymentMethod',
    ]),
    defaultValues: {amount: '', businessDate: today, note: ''},
    async onSubmit(writeOff) {
      await writeOffBalance({...writeOff, partyType, partyId});
      showToast(t('finance.writeOff.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="cut-outline"
      title={t('finance.writeOff.title')}
      subtitle={joinParts(
        name,
        t('finance.payment.open', {amount: formatter.formatMoney(openAmount)}),
      )}
      submitLabel={t('finance.writeOff.title')}
      isDestructive
      onClose={onClose}>
      <AmountField
        control={form.control}
        label={t('common.amount')}
        fullAmount={openAmount}
      />
      <Banner text={t('finance.writeOff.hint')} />
      <DateAndNoteFields control={form.control} />
    </FormSheet>
  );
}
