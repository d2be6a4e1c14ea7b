import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Badge,
  Button,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useFormatter} from '../../context/shopContext';
import {isPurchaseActionAllowed} from '../../domain/purchaseOrder';
import {purchasesApi} from '../../features/purchases/purchasesApi';
import {useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import type {PurchaseDetails} from '../../services/purchases/purchaseDetails.service';
import {joinParts} from '../../utils/text';
import {TotalHeading} from '../finance/components/TotalHeading';
import {PurchaseActions} from './components/PurchaseActions';
import {PurchaseLinesCard} from './components/PurchaseLinesCard';
import {TONE_BY_PURCHASE_STATE} from './components/PurchaseRow';
import {SummaryCard} from './components/SummaryCard';

function Deliveries({receipts}: PurchaseDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatAmount, formatDate} = useFormatter();
  return (
    <Section title={t('purchases.deliveries')}>
      <RowGroup>
        {receipts.map(({id, documentNumber, businessDate, total, state}) => (
          <Row
            key={id}
            isCompact
            hasChevron
            leading={
              <IconTile
                name="cube-outline"
                tone={state === 'voided' ? 'neutral' : 'success'}
              />
            }
            title={documentNumber}
            subtitle={formatDate(businessDate)}
            value={formatAmount(total)}
            trailing={
              state === 'voided' && (
                <Badge
                  tone="danger"
                  label={t('purchases.receipt.states.voided')}
                />
              )
            }
            onPress={() => navigate('ReceiptDetail', {receiptId: id})}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function PurchaseDetailBody(details: PurchaseDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {showToast} = useFeedback();
  const {formatDate, formatFullDate} = useFormatter();
  const {order, state, supplierName, receipts, receivedAmount} = details;
  const placePurchaseOrder = useCommand(
    purchasesApi.endpoints.placePurchaseOrder,
  );
  const placement = useAction(async () => {
    await placePurchaseOrder(order.id);
    showToast(t('purchases.initialStates.ordered.saved'));
  });
  const canReceive = isPurchaseActionAllowed(state, 'receive');
  return (
    <ScrollBody
      footer={
        isPurchaseActionAllowed(state, 'place') ? (
          <Button
            label={t('purchases.initialStates.ordered.submit')}
            isBusy={placement.isRunning}
            onPress={placement.run}
          />
        ) : (
          canReceive && (
            <Button
              label={t('purchases.receipt.new')}
              onPress={() =>
                navigate('ReceiptForm', {purchaseOrderId: order.id})
              }
            />
          )
        )
      }>
      <SummaryCard
        title={supplierName}
        caption={joinParts(
          formatFullDate(order.businessDate),
          canReceive &&
            order.expectedDate &&
            t('purchases.expected', {date: formatDate(order.expectedDate)}),
        )}
        badge={{
          label: t(`purchases.states.${state}`),
          tone: TONE_BY_PURCHASE_STATE[state],
        }}>
        {state === 'partReceived' || state === 'received' ? (
          <TotalHeading
            label={t('purchases.receivedValue')}
            amount={receivedAmount}
          />
        ) : (
          <TotalHeading
            label={t('purchases.orderValue')}
            amount={order.total}
          />
        )}
      </SummaryCard>
      <PurchaseActions {...details} />
      <PurchaseLinesCard {...details} />
      {receipts.length > 0 && <Deliveries {...details} />}
    </ScrollBody>
  );
}

export function PurchaseDetailScreen({
  route,
}: ScreenProps<'PurchaseDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = purchasesApi.useGetPurchaseDetailsQuery(
    route.params.purchaseOrderId,
  );
  return (
    <Screen title={query.data?.order.documentNumber ?? t('purchases.purchase')}>
      <QueryView query={query}>
        {details => <PurchaseDetailBody {...details} />}
      </QueryView>
    </Screen>
  );
}
