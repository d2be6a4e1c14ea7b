import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormSheet, TextField} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useFormatter} from '../../../context/shopContext';
import {getEntryMagnitude} from '../../../domain/ledger';
import {financeApi} from '../../../features/finance/financeApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {EntrySummary} from '../../../services/finance/ledgerEntries.service';
import {joinParts} from '../../../utils/text';
import {requiredTextSchema} from '../../../utils/validation';
import {useLedgerText} from '../useLedgerText';

interface ReversalSheetProps {
  entry: EntrySummary;
  defaultReason?: string;
  onClose(): void;
}

export function ReversalSheet({
  entry,
  defaultReason = '',
  onClose,
}: ReversalSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {formatMoney} = useFormatter();
  const {getEntryTitle} = useLedgerText();
  const reverseLedgerEntry = useCommand(
    financeApi.endpoints.reverseLedgerEntry,
  );
  const form = useValidatedForm({
    schema: v.object({reason: requiredTextSchema}),
    defaultValues: {reason: defaultReason},
    async onSubmit({reason}) {
      await reverseLedgerEntry({entryId: entry.id, reason});
      showToast(t('finance.entry.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="arrow-undo-outline"
      title={t('finance.entry.reverse')}
      subtitle={joinParts(
        entry.partyName,
        getEntryTitle(entry),
        formatMoney(getEntryMagnitude(entry)),
      )}
      submitLabel={t('finance.entry.reverse')}
      isDestructive
      onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t('finance.entry.reverseHint')}
        autoFocus={defaultReason === ''}
      />
    </FormSheet>
  );
}
