import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type IconName,
  IconTile,
  Row,
  RowGroup,
  Section,
  type Tone,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {useOpenDocument} from '../../../hooks/useOpenDocument';
import type {
  OrderDetails,
  OrderHistoryEntry,
} from '../../../services/sales/orderDetails.service';
import {joinParts} from '../../../utils/text';

function HistoryRow({entry}: {entry: OrderHistoryEntry}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatter();
  const getOpener = useOpenDocument();
  const method = t(`common.paymentMethods.${entry.paymentMethod ?? 'other'}`);

  function describeEntry(): {title: string; icon: IconName; tone: Tone} {
    switch (entry.kind) {
      case 'return':
        return {
          title: t('sales.history.return', {number: entry.documentNumber}),
          icon: 'return-down-back-outline',
          tone: 'warning',
        };
      case 'writeOff':
        return {
          title: t('sales.history.writeOff'),
          icon: 'cut-outline',
          tone: 'neutral',
        };
      case 'payout':
        return {
          title: joinParts(t('sales.history.payout'), method),
          icon: 'cash-outline',
          tone: 'danger',
        };
      default:
        return {title: method, icon: 'cash-outline', tone: 'success'};
    }
  }

  const {title, icon, tone} = describeEntry();
  return (
    <Row
      isCompact
      leading={
        entry.reversesId ? (
          <IconTile name="arrow-undo-outline" tone="danger" />
        ) : (
          <IconTile name={icon} tone={tone} />
        )
      }
      title={
        entry.reversesId ? t('sales.history.reversal', {entry: title}) : title
      }
      subtitle={joinParts(formatDate(entry.businessDate), entry.note)}
      value={formatAmount(entry.amount)}
      onPress={getOpener(entry)}
    />
  );
}

/** What leads from the order's total to what is still to pay. */
export function OrderHistory({
  order: {customerId},
  history,
  amountFromAccount,
}: OrderDetails): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatAmount} = useFormatter();
  const transfer = amountFromAccount > 0 ? 'fromAccount' : 'toAccount';
  return history.length === 0 && amountFromAccount === 0 ? null : (
    <Section title={t('common.history')}>
      <RowGroup>
        {history.map(entry => (
          <HistoryRow key={entry.id} entry={entry} />
        ))}
        {amountFromAccount !== 0 && customerId !== null && (
          <Row
            isCompact
            leading={<IconTile name="swap-horizontal-outline" />}
            title={t(`sales.history.${transfer}`)}
            subtitle={t(`sales.history.${transfer}Hint`)}
            value={formatAmount(-amountFromAccount)}
            onPress={() =>
              navigate('PartyLedger', {
                partyType: 'customer',
                partyId: customerId,
              })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
