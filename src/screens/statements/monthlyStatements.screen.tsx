import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Button,
  ChipChoice,
  FieldFrame,
  QueryView,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../components';
import {usePermission, useShop} from '../../context/shopContext';
import {getMonthEnd} from '../../domain/dates';
import {PARTY_TYPES} from '../../domain/enums';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import {listEndedMonths} from '../../domain/statement';
import {statementsApi} from '../../features/statements/statementsApi';
import {useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import {splitIntoChunks} from '../../utils/collections';
import {MonthlyRunCard} from './components/MonthlyRunCard';

const MONTH_COUNT = 12;
/** Each commit refreshes the query, which moves the progress bar. */
const STATEMENTS_PER_COMMIT = 200;

export function MonthlyStatementsScreen({
  navigation,
  route,
}: ScreenProps<'MonthlyStatements'>): ReactElement {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  const canChooseSuppliers = usePermission(LEDGER_PERMISSIONS.supplier);
  const months = listEndedMonths(today, MONTH_COUNT);
  const [partyType, setPartyType] = useState(route.params.partyType);
  const [fromDate, setFromDate] = useState(months[0].fromDate);
  const input = {partyType, fromDate, toDate: getMonthEnd(fromDate)};
  const query = statementsApi.useGetMonthlyRunQuery(input);
  const pendingPartyIds = query.currentData?.pendingPartyIds ?? [];
  const createStatements = useCommand(statementsApi.endpoints.createStatements);
  const generation = useAction(async () => {
    for (const partyIds of splitIntoChunks(
      pendingPartyIds,
      STATEMENTS_PER_COMMIT,
    )) {
      await createStatements({...input, partyIds});
    }
  });
  const footer =
    pendingPartyIds.length > 0 ? (
      <Button
        label={t('statements.monthly.generate', {
          count: pendingPartyIds.length,
        })}
        onPress={generation.run}
        isBusy={generation.isRunning}
      />
    ) : (
      <Button
        label={t('statements.monthly.view')}
        isBusy={query.isFetching}
        onPress={() => navigation.popTo('Statements')}
      />
    );
  return (
    <Screen title={t('statements.monthly.title')}>
      <ScrollBody footer={footer}>
        {canChooseSuppliers && (
          <SegmentedControl
            value={partyType}
            onChange={setPartyType}
            options={PARTY_TYPES.map(value => ({
              value,
              label: t(`statements.monthly.parties.${value}`),
            }))}
          />
        )}
        <FieldFrame label={t('statements.monthly.month')}>
          <ChipChoice
            value={fromDate}
            onChange={setFromDate}
            options={months.map(month => ({
              value: month.fromDate,
              label: formatter.formatMonth(month.fromDate),
            }))}
          />
        </FieldFrame>
        <QueryView query={{...query, data: query.currentData}}>
          {run => <MonthlyRunCard {...run} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
