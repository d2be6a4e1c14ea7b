import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Banner,
  Button,
  ProgressBar,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {purchasesApi} from '../../features/purchases/purchasesApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOpenDocument} from '../../hooks/useOpenDocument';
import type {ReceiptDetails} from '../../services/purchases/receiptDetails.service';
import {joinParts} from '../../utils/text';
import {PaymentSheet} from '../finance/components/PaymentSheet';
import {TotalHeading} from '../finance/components/TotalHeading';
import {TONE_BY_ORDER_STATE} from '../sales/components/OrderStateBadge';
import {HistoryRow} from './components/HistoryRow';
import {ReceiptActions} from './components/ReceiptActions';
import {ReceiptLinesCard} from './components/ReceiptLinesCard';
import {SummaryCard} from './components/SummaryCard';

function ReceiptSummary({
  receipt,
  supplierName,
  paymentState,
  billedAmount,
  openAmount,
  dueDate,
}: ReceiptDetails): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatFullDate} = useFormatter();
  return (
    <SummaryCard
      title={supplierName}
      caption={joinParts(
        formatFullDate(receipt.businessDate),
        dueDate && t('purchases.receipt.due', {date: formatDate(dueDate)}),
      )}
      badge={{
        label: t(`purchases.receipt.states.${paymentState}`),
        tone: TONE_BY_ORDER_STATE[paymentState],
      }}>
      {receipt.voidDate ? (
        <Banner
          tone="danger"
          text={t('purchases.receipt.voided', {
            date: formatDate(receipt.voidDate),
            reason: receipt.voidReason,
          })}
        />
      ) : (
        <>
          <TotalHeading
            label={t('purchases.receipt.stillToPay')}
            amount={openAmount}
          />
          <ProgressBar
            tone="success"
            ratio={openAmount > 0 ? 1 - openAmount / billedAmount : 1}
          />
        </>
      )}
    </SummaryCard>
  );
}

function ReceiptDetailBody(details: ReceiptDetails): ReactElement {
  const {t} = useTranslation();
  const getDocumentOpener = useOpenDocument();
  const payment = useDisclosure();
  const {receipt, supplierName, openAmount, history} = details;
  return (
    <ScrollBody
      footer={
        openAmount > 0 && (
          <Button label={t('purchases.pay')} onPress={payment.open} />
        )
      }>
      <ReceiptSummary {...details} />
      <ReceiptActions {...details} />
      <ReceiptLinesCard {...details} />
      {history.length > 1 && (
        <Section title={t('common.history')}>
          <RowGroup>
            {history.map(entry => (
              <HistoryRow
                key={entry.id}
                entry={entry}
                onPress={
                  entry.documentId === receipt.id
                    ? undefined
                    : getDocumentOpener(entry)
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {payment.isOpen && (
        <PaymentSheet
          partyType="supplier"
          partyId={receipt.supplierId}
          partyName={supplierName}
          billId={receipt.id}
          openAmount={openAmount}
          onClose={payment.close}
        />
      )}
    </ScrollBody>
  );
}

export function ReceiptDetailScreen({
  route,
}: ScreenProps<'ReceiptDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = purchasesApi.useGetReceiptDetailsQuery(route.params.receiptId);
  return (
    <Screen
      title={
        query.data?.receipt.documentNumber ?? t('purchases.receipt.title')
      }>
      <QueryView query={query}>
        {details => <ReceiptDetailBody {...details} />}
      </QueryView>
    </Screen>
  );
}
