import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  CardRow,
  ChipChoice,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {getMonthEnd, getMonthStart} from '../../domain/dates';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import {SIGN_STATES, type SignState} from '../../domain/statement';
import {statementsApi} from '../../features/statements/statementsApi';
import type {StatementSummary} from '../../services/statements/statementList.service';
import {joinParts} from '../../utils/text';
import {SignStateBadge, TONE_BY_SIGN_STATE} from './components/SignStateBadge';

function StatementListRow({
  id,
  partyType,
  partyName,
  fromDate,
  toDate,
  closingBalance,
  signState,
}: StatementSummary): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate, formatMoney, formatMonth} = useFormatter();
  const isWholeMonth =
    fromDate === getMonthStart(toDate) && toDate === getMonthEnd(toDate);
  return (
    <CardRow
      title={partyName}
      subtitle={joinParts(
        partyType === 'supplier' && t('common.pickers.supplier.label'),
        isWholeMonth
          ? formatMonth(toDate)
          : `${formatDate(fromDate)} – ${formatDate(toDate)}`,
      )}
      value={formatMoney(closingBalance)}
      statusTone={TONE_BY_SIGN_STATE[signState]}
      trailing={<SignStateBadge signState={signState} />}
      onPress={() => navigate('StatementDetail', {statementId: id})}
    />
  );
}

export function StatementsScreen({
  navigation: {navigate},
  route,
}: ScreenProps<'Statements'>): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [signState, setSignState] = useState(route.params?.signState ?? null);
  const query = statementsApi.useListStatementsInfiniteQuery({
    search,
    signState,
  });
  return (
    <Screen
      title={t('statements.title')}
      floatingActions={[
        {
          icon: 'business-outline',
          label: t('statements.new.supplier'),
          permission: LEDGER_PERMISSIONS.supplier,
          onPress: () => navigate('StatementForm', {partyType: 'supplier'}),
        },
        {
          icon: 'person-outline',
          label: t('statements.new.customer'),
          onPress: () => navigate('StatementForm', {partyType: 'customer'}),
        },
        {
          icon: 'calendar-outline',
          label: t('finance.monthlyStatements'),
          onPress: () => navigate('MonthlyStatements', {partyType: 'customer'}),
        },
      ]}>
      <PagedList
        query={query}
        controls={
          <>
            <SearchBar
              placeholder={t('statements.search')}
              value={search}
              onChange={setSearch}
            />
            <ChipChoice<SignState | null>
              value={signState}
              onChange={setSignState}
              options={[
                {value: null, label: t('common.all')},
                ...SIGN_STATES.map(value => ({
                  value,
                  label: t(`statements.states.${value}`),
                })),
              ]}
            />
          </>
        }
        isFiltered={search !== '' || signState !== null}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('statements.empty')}
            message={t('statements.emptyHint')}
          />
        }
        getKey={({id}) => id}
        renderItem={summary => <StatementListRow {...summary} />}
      />
    </Screen>
  );
}
