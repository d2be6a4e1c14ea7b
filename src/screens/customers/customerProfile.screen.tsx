import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ActionTiles,
  Button,
  Card,
  DetailRow,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {customersApi} from '../../features/customers/customersApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {CustomerWithBalance} from '../../services/parties/customer.service';
import {OpeningBalanceSheet} from '../finance/components/OpeningBalanceSheet';
import {PaymentSheet} from '../finance/components/PaymentSheet';
import {CustomerContacts} from './components/CustomerContacts';
import {CustomerLastPrices} from './components/CustomerLastPrices';
import {CustomerOrders} from './components/CustomerOrders';
import {CustomerSummaryCard} from './components/CustomerSummaryCard';
import {CustomerValueCard} from './components/CustomerValueCard';
import {RatingSuggestionCard} from './components/RatingSuggestionCard';

function CustomerProfile({
  customer,
}: {
  customer: CustomerWithBalance;
}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const paymentSheet = useDisclosure();
  const openingBalanceSheet = useDisclosure();
  const {id: customerId, address, note} = customer;
  const party = {partyType: 'customer', partyId: customerId} as const;
  return (
    <ScrollBody
      footer={
        <Button
          label={t('sales.new')}
          onPress={() => navigate('OrderForm', {prefill: {customerId}})}
        />
      }>
      <CustomerSummaryCard customer={customer} />
      <ActionTiles
        actions={[
          {
            icon: 'cash-outline',
            tone: 'success',
            label: t('sales.recordPayment'),
            onPress: paymentSheet.open,
          },
          {
            icon: 'list-outline',
            label: t('customers.ledger'),
            onPress: () => navigate('PartyLedger', party),
          },
          {
            icon: 'document-text-outline',
            label: t('customers.statement'),
            onPress: () => navigate('StatementForm', party),
          },
          {
            icon: 'flag-outline',
            label: t('customers.openingBalance'),
            permission: 'manageCredit',
            onPress: openingBalanceSheet.open,
          },
        ]}
      />
      <CustomerContacts customer={customer} />
      {(address !== '' || note !== '') && (
        <Card>
          {address !== '' && (
            <DetailRow label={t('common.address')} value={address} />
          )}
          {note !== '' && <DetailRow label={t('common.note')} value={note} />}
        </Card>
      )}
      <CustomerLastPrices customerId={customerId} />
      <CustomerValueCard customerId={customerId} />
      <RatingSuggestionCard customer={customer} />
      <CustomerOrders customerId={customerId} />
      {paymentSheet.isOpen && (
        <PaymentSheet
          {...party}
          partyName={customer.name}
          openAmount={customer.balance}
          onClose={paymentSheet.close}
        />
      )}
      {openingBalanceSheet.isOpen && (
        <OpeningBalanceSheet {...party} onClose={openingBalanceSheet.close} />
      )}
    </ScrollBody>
  );
}

export function CustomerProfileScreen({
  navigation,
  route: {
    params: {customerId},
  },
}: ScreenProps<'CustomerProfile'>): ReactElement {
  const {t} = useTranslation();
  const query = customersApi.useGetCustomerQuery(customerId);
  return (
    <Screen
      title={t('customers.profile')}
      headerAction={
        <IconButton
          icon="create-outline"
          tone="onFill"
          label={t('customers.edit')}
          onPress={() => navigation.navigate('CustomerForm', {customerId})}
        />
      }>
      <QueryView query={query}>
        {customer => <CustomerProfile customer={customer} />}
      </QueryView>
    </Screen>
  );
}
