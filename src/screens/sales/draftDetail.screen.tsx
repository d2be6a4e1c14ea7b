import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Banner,
  CardRow,
  EmptyState,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {calculateCreditExcess} from '../../domain/credit';
import {salesApi} from '../../features/sales/salesApi';
import {useBalanceText} from '../../hooks/useBalanceText';
import type {DraftDetails} from '../../services/sales/draftList.service';
import {joinParts} from '../../utils/text';
import {RatingBadge} from '../customers/components/RatingBadge';
import {DraftActions} from './components/DraftActions';
import {DraftBadge} from './components/DraftBadge';
import {OrderLinesCard} from './components/OrderLinesCard';

function DraftBody(details: DraftDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatMoney, formatDate} = useFormatter();
  const getBalanceText = useBalanceText();
  const {draft, content, lines, customer, authorName, depositAmount} = details;
  const creditExcess = customer
    ? calculateCreditExcess(customer, {total: draft.total, paidAmount: 0})
    : 0;
  return (
    <ScrollBody footer={<DraftActions {...details} />}>
      <CardRow
        title={customer?.name ?? t('customers.walkIn')}
        subtitle={joinParts(
          customer && getBalanceText(customer.balance),
          formatDate(draft.businessDate),
          authorName && t('sales.by', {name: authorName}),
        )}
        leading={customer && <RatingBadge rating={customer.creditRating} />}
        trailing={<DraftBadge draft={draft} />}
        onPress={
          customer
            ? () => navigate('CustomerProfile', {customerId: customer.id})
            : undefined
        }
      />
      {creditExcess > 0 && (
        <Banner
          tone="danger"
          text={t('sales.creditWarning', {amount: formatMoney(creditExcess)})}
        />
      )}
      {depositAmount > 0 && (
        <Banner
          text={t('sales.drafts.depositReceived', {
            amount: formatMoney(depositAmount),
          })}
        />
      )}
      <OrderLinesCard order={{...content, total: draft.total}} lines={lines} />
    </ScrollBody>
  );
}

export function DraftDetailScreen({
  route,
}: ScreenProps<'DraftDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = salesApi.useFindDraftDetailsQuery(route.params.draftId);
  return (
    <Screen title={t('sales.states.draft')}>
      <QueryView query={query}>
        {details =>
          details ? (
            <DraftBody {...details} />
          ) : (
            <EmptyState
              icon="bookmark-outline"
              title={t('sales.drafts.closed')}
              message={t('sales.drafts.closedHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
