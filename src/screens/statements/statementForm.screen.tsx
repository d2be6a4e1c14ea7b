import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {FormBody, PartyInput, Screen, useField} from '../../components';
import {useShop} from '../../context/shopContext';
import {resolvePeriod} from '../../domain/periods';
import {statementsApi} from '../../features/statements/statementsApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {PeriodInput} from './components/PeriodInput';
import {statementFormSchema} from './statement.validation';

export function StatementFormScreen({
  navigation,
  route: {params},
}: ScreenProps<'StatementForm'>): ReactElement {
  const {t} = useTranslation();
  const {today} = useShop();
  const {partyType} = params;
  const createStatement = useCommand(statementsApi.endpoints.createStatement);
  const form = useValidatedForm({
    schema: statementFormSchema,
    defaultValues: {partyId: params.partyId ?? '', period: 'month'},
    async onSubmit({partyId, period}) {
      const statementId = await createStatement({
        partyType,
        partyId,
        ...resolvePeriod(period, today),
      });
      navigation.replace('StatementDetail', {statementId});
    },
  });
  const [partyField] = useField({control: form.control, name: 'partyId'});
  const [periodField] = useField({control: form.control, name: 'period'});
  return (
    <Screen title={t('statements.statement')}>
      <FormBody form={form} submitLabel={t('statements.generate')}>
        <PartyInput partyType={partyType} {...partyField} />
        <PeriodInput {...periodField} />
      </FormBody>
    </Screen>
  );
}
