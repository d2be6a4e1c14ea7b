import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  CardRow,
  EmptyState,
  IconButton,
  PagedList,
  QueryView,
  Screen,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {suppliersApi} from '../../features/suppliers/suppliersApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {SupplierWithBalance} from '../../services/parties/supplier.service';
import type {SupplierOrder} from '../../services/parties/supplierHistory.service';
import {joinParts} from '../../utils/text';
import {OpeningBalanceSheet} from '../finance/components/OpeningBalanceSheet';
import {PaymentSheet} from '../finance/components/PaymentSheet';
import {
  ProcessingStateBadge,
  TONE_BY_PROCESSING_STATE,
} from '../processing/components/ProcessingStateBadge';
import {PurchaseRow} from '../purchases/components/PurchaseRow';
import {SupplierHeader} from './components/SupplierHeader';

function SupplierOrderRow({order}: {order: SupplierOrder}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate} = useFormatter();
  if (order.process === null) {
    return <PurchaseRow title={t('purchases.purchase')} purchase={order} />;
  }
  return (
    <CardRow
      title={order.process}
      subtitle={joinParts(order.documentNumber, formatDate(order.businessDate))}
      statusTone={TONE_BY_PROCESSING_STATE[order.state]}
      trailing={<ProcessingStateBadge state={order.state} />}
      onPress={() => navigate('ProcessingDetail', {documentId: order.id})}
    />
  );
}

function SupplierProfile({
  supplier,
}: {
  supplier: SupplierWithBalance;
}): ReactElement {
  const {t} = useTranslation();
  const payment = useDisclosure();
  const openingBalance = useDisclosure();
  const query = suppliersApi.useListSupplierOrdersInfiniteQuery({
    supplierId: supplier.id,
  });
  const party = {partyType: 'supplier', partyId: supplier.id} as const;
  return (
    <>
      <PagedList
        query={query}
        header={
          <SupplierHeader
            supplier={supplier}
            onPay={payment.open}
            onSetOpeningBalance={openingBalance.open}
          />
        }
        empty={
          <EmptyState
            icon="cart-outline"
            title={t('purchases.suppliers.noHistory')}
            message={t('purchases.suppliers.noHistoryHint')}
          />
        }
        getKey={order => order.id}
        renderItem={order => <SupplierOrderRow order={order} />}
      />
      {payment.isOpen && (
        <PaymentSheet
          {...party}
          partyName={supplier.name}
          openAmount={supplier.balance}
          onClose={payment.close}
        />
      )}
      {openingBalance.isOpen && (
        <OpeningBalanceSheet {...party} onClose={openingBalance.close} />
      )}
    </>
  );
}

export function SupplierProfileScreen({
  navigation,
  route,
}: ScreenProps<'SupplierProfile'>): ReactElement {
  const {t} = useTranslation();
  const {supplierId} = route.params;
  const query = suppliersApi.useGetSupplierQuery(supplierId);
  return (
    <Screen
      title={t('purchases.suppliers.supplier')}
      headerAction={
        <IconButton
          icon="create-outline"
          tone="onFill"
          label={t('purchases.suppliers.edit')}
          onPress={() => navigation.navigate('SupplierForm', {supplierId})}
        />
      }
      floatingActions={[
        {
          icon: 'add',
          label: t('purchases.new'),
          onPress: () => navigation.navigate('PurchaseForm', {supplierId}),
        },
      ]}>
      <QueryView query={query}>
        {supplier => <SupplierProfile supplier={supplier} />}
      </QueryView>
    </Screen>
  );
}
