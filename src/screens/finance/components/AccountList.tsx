import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  CardRow,
  PagedList,
  SearchBar,
  SwipeableRow,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {PartyType} from '../../../domain/enums';
import {financeApi} from '../../../features/finance/financeApi';
import type {AccountSummary} from '../../../services/finance/partyAccounts.service';
import {joinLines} from '../../../utils/text';
import {useLedgerText} from '../useLedgerText';
import {PaymentSheet} from './PaymentSheet';

interface AccountRowProps {
  partyType: PartyType;
  account: AccountSummary;
  onPay(): void;
}

interface AccountListProps {
  partyType: PartyType;
  isOverdueOnly?: boolean;
  /** A total above the list. A search hides it. */
  header: ReactNode;
  empty: ReactElement;
}

function AccountRow({
  partyType,
  account,
  onPay,
}: AccountRowProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatAmount, formatMoney} = useFormatter();
  const {describeDueDate} = useLedgerText();
  const {partyId, name, balance, openAmount, overdueAmount, earliestDueDate} =
    account;
  const due = earliestDueDate ? describeDueDate(earliestDueDate) : undefined;
  // A deposit waits for its draft, so it lowers the balance and not the open bills.
  const deposit = openAmount - balance;
  const depositText =
    deposit > 0 &&
    t('finance.ledger.balanceAfterDeposit', {
      balance: formatMoney(balance),
      deposit: formatMoney(deposit),
    });
  return (
    <SwipeableRow
      actions={[
        {
          icon: 'cash-outline',
          tone: 'success',
          label: t(`finance.${partyType}.pay`),
          onPress: onPay,
        },
      ]}>
      <CardRow
        title={name}
        subtitle={
          due
            ? joinLines(due.text, depositText)
            : t(
                balance < 0
                  ? `finance.${partyType}.advance`
                  : 'finance.ledger.settled',
              )
        }
        statusTone={due?.tone ?? 'neutral'}
        value={formatMoney(due ? openAmount : balance)}
        valueTone={due ? 'default' : 'muted'}
        trailing={
          overdueAmount > 0 &&
          overdueAmount < openAmount && (
            <AppText variant="small" tone={due?.tone}>
              {t('finance.ledger.overdue', {
                amount: formatAmount(overdueAmount),
              })}
            </AppText>
          )
        }
        onPress={() => navigate('PartyLedger', {partyType, partyId})}
      />
    </SwipeableRow>
  );
}

/** The searchable receivables or payables, by party. A swipe records a payment. */
export function AccountList({
  partyType,
  isOverdueOnly,
  header,
  empty,
}: AccountListProps): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [payingAccount, setPayingAccount] = useState<AccountSummary | null>(
    null,
  );
  const query = financeApi.useListPartyAccountsInfiniteQuery({
    partyType,
    search,
    isOverdueOnly,
  });
  return (
    <>
      <PagedList
        query={query}
        controls={
          <SearchBar
            placeholder={t('common.pickers.partySearch')}
            value={search}
            onChange={setSearch}
          />
        }
        header={search === '' && header}
        isFiltered={search !== ''}
        empty={empty}
        getKey={account => account.partyId}
        renderItem={account => (
          <AccountRow
            partyType={partyType}
            account={account}
            onPay={() => setPayingAccount(account)}
          />
        )}
      />
      {payingAccount && (
        <PaymentSheet
          partyType={partyType}
          partyId={payingAccount.partyId}
          partyName={payingAccount.name}
          openAmount={payingAccount.openAmount}
          onClose={() => setPayingAccount(null)}
        />
      )}
    </>
  );
}
