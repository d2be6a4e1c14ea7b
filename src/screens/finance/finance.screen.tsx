import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Routes} from '../../../models/navigation';
import {
  PartyPickerSheet,
  Screen,
  type ScreenAction,
  SegmentedControl,
} from '../../components';
import {usePermittedItems} from '../../context/shopContext';
import type {PartyType} from '../../domain/enums';
import {type CashEntryKind, LEDGER_PERMISSIONS} from '../../domain/ledger';
import type {Permission} from '../../domain/permissions';
import {AgedAccounts} from './components/AgedAccounts';
import {CashBook} from './components/CashBook';
import {CashEntrySheet} from './components/CashEntrySheet';
import {KIND_ICONS} from './components/EntryRow';
import {OpeningCashSheet} from './components/OpeningCashSheet';

type FinanceView = PartyType | 'cash';
type CashSheet = CashEntryKind | 'openingCash';
type LedgerTarget = Omit<Routes['PartyLedger'], 'partyId'>;

const VIEWS: {value: FinanceView; permission?: Permission}[] = [
  {value: 'customer'},
  {value: 'supplier', permission: LEDGER_PERMISSIONS.supplier},
  {value: 'cash'},
];

export function FinanceScreen(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const views = usePermittedItems(VIEWS);
  const [view, setView] = useState<FinanceView>('customer');
  const [cashSheet, setCashSheet] = useState<CashSheet | null>(null);
  const [ledgerTarget, setLedgerTarget] = useState<LedgerTarget | null>(null);
  const closeCashSheet = (): void => setCashSheet(null);

  const buildOwnerAction = (
    kind: CashSheet | 'openingBalance',
    onPress: () => void,
  ): ScreenAction => ({
    icon: KIND_ICONS[kind].name,
    tone: KIND_ICONS[kind].tone,
    label: t(`finance.kinds.${kind}`),
    permission: 'manageFinance',
    onPress,
  });
  const buildPaymentAction = (partyType: PartyType): ScreenAction => ({
    icon: 'cash-outline',
    tone: partyType === 'customer' ? 'success' : 'danger',
    label: t(`finance.${partyType}.recordPayment`),
    permission: LEDGER_PERMISSIONS[partyType],
    onPress: () => setLedgerTarget({partyType, initialSheet: 'payment'}),
  });

  return (
    <Screen
      title={t('common.tabs.Finance')}
      floatingActions={[
        view === 'cash'
          ? buildOwnerAction('openingCash', () => setCashSheet('openingCash'))
          : buildOwnerAction('openingBalance', () =>
              setLedgerTarget({
                partyType: view,
                initialSheet: 'openingBalance',
              }),
            ),
        buildOwnerAction('income', () => setCashSheet('income')),
        buildOwnerAction('expense', () => setCashSheet('expense')),
        buildPaymentAction('supplier'),
        buildPaymentAction('customer'),
      ]}>
      <View className="px-4 pt-3">
        <SegmentedControl
          value={view}
          onChange={setView}
          options={views.map(({value}) => ({
            value,
            label: t(`finance.${value}.tab`),
          }))}
        />
      </View>
      {view === 'cash' ? (
        <CashBook />
      ) : (
        <AgedAccounts key={view} partyType={view} />
      )}
      {cashSheet === 'openingCash' && (
        <OpeningCashSheet onClose={closeCashSheet} />
      )}
      {(cashSheet === 'income' || cashSheet === 'expense') && (
        <CashEntrySheet kind={cashSheet} onClose={closeCashSheet} />
      )}
      {ledgerTarget && (
        <PartyPickerSheet
          partyType={ledgerTarget.partyType}
          onPick={partyId =>
            navigate('PartyLedger', {...ledgerTarget, partyId})
          }
          onClose={() => setLedgerTarget(null)}
        />
      )}
    </Screen>
  );
}
