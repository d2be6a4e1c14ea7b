import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ScreenProps} from '../../../models/navigation';
import {
  AppText,
  Button,
  EmptyState,
  PagedList,
  QueryView,
  Screen,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {financeApi} from '../../features/finance/financeApi';
import type {PartyEntry} from '../../services/finance/ledgerEntries.service';
import type {PartyAccount} from '../../services/finance/partyAccounts.service';
import {joinParts} from '../../utils/text';
import {AccountHeader, type AccountSheet} from './components/AccountHeader';
import {AdvanceRefundSheet} from './components/AdvanceRefundSheet';
import {EntryRow} from './components/EntryRow';
import {OpeningBalanceSheet} from './components/OpeningBalanceSheet';
import {PaymentSheet} from './components/PaymentSheet';
import {WriteOffSheet} from './components/WriteOffSheet';
import {useLedgerText} from './useLedgerText';

function PartyEntryRow({entry}: {entry: PartyEntry}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatter();
  const {getEntryTitle, getMethodLabel} = useLedgerText();
  return (
    <EntryRow
      entry={entry}
      title={entry.documentNumber ?? getEntryTitle(entry)}
      subtitle={joinParts(
        formatDate(entry.businessDate),
        entry.documentNumber && getEntryTitle(entry),
        getMethodLabel(entry),
      )}
      value={formatAmount(entry.amount)}
      valueTone={entry.amount < 0 ? 'success' : 'default'}
      trailing={
        <AppText variant="caption">
          {t('finance.ledger.balanceAfter', {
            amount: formatAmount(entry.balanceAfter),
          })}
        </AppText>
      }
    />
  );
}

function PartyLedger({
  account,
  initialSheet,
}: {
  account: PartyAccount;
  initialSheet?: AccountSheet;
}): ReactElement {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState(initialSheet);
  const closeSheet = (): void => setSheet(undefined);
  const party = {partyType: account.partyType, partyId: account.partyId};
  const query = financeApi.useListPartyEntriesInfiniteQuery(party);
  return (
    <>
      <PagedList
        query={query}
        header={<AccountHeader account={account} onOpenSheet={setSheet} />}
        empty={
          <EmptyState
            icon="book-outline"
            title={t('finance.ledger.empty')}
            message={t('finance.ledger.emptyHint')}
          />
        }
        getKey={entry => entry.id}
        renderItem={entry => <PartyEntryRow entry={entry} />}
      />
      <View className="px-4 pb-3 pt-2">
        <Button
          label={t(`finance.${party.partyType}.paymentTitle`)}
          onPress={() => setSheet('payment')}
        />
      </View>
      {sheet === 'payment' && (
        <PaymentSheet
          {...party}
          partyName={account.name}
          openAmount={account.openAmount}
          onClose={closeSheet}
        />
      )}
      {sheet === 'writeOff' && (
        <WriteOffSheet account={account} onClose={closeSheet} />
      )}
      {sheet === 'refund' && (
        <AdvanceRefundSheet account={account} onClose={closeSheet} />
      )}
      {sheet === 'openingBalance' && (
        <OpeningBalanceSheet {...party} onClose={closeSheet} />
      )}
    </>
  );
}

export function PartyLedgerScreen({
  route,
}: ScreenProps<'PartyLedger'>): ReactElement {
  const {t} = useTranslation();
  const {initialSheet, ...party} = route.params;
  const query = financeApi.useGetPartyAccountQuery(party);
  return (
    <Screen title={t('finance.ledger.title')}>
      <QueryView query={query}>
        {account => (
          <PartyLedger account={account} initialSheet={initialSheet} />
        )}
      </QueryView>
    </Screen>
  );
}
