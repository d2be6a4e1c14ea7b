import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionTiles, AppText, Badge, Card, Section} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {canWriteOff} from '../../../domain/ledger';
import type {PartyAccount} from '../../../services/finance/partyAccounts.service';
import {CustomerTerms} from './CustomerTerms';
import {OpenBills} from './OpenBills';
import {TotalHeading} from './TotalHeading';

export type AccountSheet = 'payment' | 'writeOff' | 'refund' | 'openingBalance';

interface AccountHeaderProps {
  account: PartyAccount;
  onOpenSheet(sheet: AccountSheet): void;
}

const SMALLEST_AMOUNT = 1;

function BalanceCard({
  partyType,
  name,
  balance,
  overdueAmount,
  deposit,
}: PartyAccount): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useShop().formatter;
  const side = balance > 0 ? 'debt' : 'advance';
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="heading" className="shrink">
          {name}
        </AppText>
        {overdueAmount > 0 && (
          <Badge
            tone="danger"
            label={t('finance.ledger.overdue', {
              amount: formatMoney(overdueAmount),
            })}
          />
        )}
      </View>
      <TotalHeading
        label={t(
          balance === 0
            ? 'finance.ledger.settled'
            : `finance.${partyType}.${side}`,
        )}
        amount={Math.abs(balance)}
      />
      {deposit > 0 && (
        <AppText variant="caption">
          {t('finance.ledger.deposit', {amount: formatMoney(deposit)})}
        </AppText>
      )}
    </Card>
  );
}

/** Everything on a party's ledger above its entries. */
export function AccountHeader({
  account,
  onOpenSheet,
}: AccountHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {session, shop} = useShop();
  const {partyType, partyId, openBills, advance} = account;
  const hasOpenBills = openBills.length > 0;
  return (
    <>
      <BalanceCard {...account} />
      <ActionTiles
        actions={[
          {
            icon: 'document-text-outline',
            label: t('finance.ledger.statement'),
            onPress: () => navigate('StatementForm', {partyType, partyId}),
          },
          hasOpenBills &&
            canWriteOff(session.role, SMALLEST_AMOUNT, shop.writeOffCap) && {
              icon: 'cut-outline',
              label: t('finance.writeOff.title'),
              onPress: () => onOpenSheet('writeOff'),
            },
          advance > 0 && {
            icon: 'arrow-undo-outline',
            label: t(`finance.${partyType}.refund`),
            onPress: () => onOpenSheet('refund'),
          },
          {
            icon: 'book-outline',
            label: t('finance.kinds.openingBalance'),
            permission: 'manageFinance',
            onPress: () => onOpenSheet('openingBalance'),
          },
        ]}
      />
      {hasOpenBills && <OpenBills bills={openBills} />}
      {partyType === 'customer' && <CustomerTerms customerId={partyId} />}
      <Section title={t('finance.ledger.entries')} />
    </>
  );
}
