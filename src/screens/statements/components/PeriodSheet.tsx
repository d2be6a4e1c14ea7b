import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet, useField} from '../../../components';
import {useShop} from '../../../context/shopContext';
import type {Statement} from '../../../database/schema/statements';
import {resolvePeriod} from '../../../domain/periods';
import {statementsApi} from '../../../features/statements/statementsApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {periodFormSchema} from '../statement.validation';
import {PeriodInput} from './PeriodInput';

interface PeriodSheetProps {
  statement: Statement;
  onReplace(statementId: string): void;
  onClose(): void;
}

export function PeriodSheet({
  statement: {id, fromDate, toDate},
  onReplace,
  onClose,
}: PeriodSheetProps): ReactElement {
  const {t} = useTranslation();
  const {today} = useShop();
  const changePeriod = useCommand(
    statementsApi.endpoints.changeStatementPeriod,
  );
  const form = useValidatedForm({
    schema: periodFormSchema,
    defaultValues: {period: {fromDate, toDate}},
    async onSubmit({period}) {
      onReplace(
        await changePeriod({statementId: id, ...resolvePeriod(period, today)}),
      );
      onClose();
    },
  });
  const [periodField] = useField({control: form.control, name: 'period'});
  return (
    <FormSheet
      form={form}
      icon="calendar-outline"
      title={t('statements.editPeriod')}
      onClose={onClose}>
      <PeriodInput {...periodField} />
    </FormSheet>
  );
}
