import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {CardRow, EmptyState, PagedList, Screen} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {salesApi} from '../../features/sales/salesApi';
import {joinParts} from '../../utils/text';
import {DraftBadge} from './components/DraftBadge';

export function DraftsScreen({
  navigation,
}: ScreenProps<'Drafts'>): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatDate} = useFormatter();
  const query = salesApi.useListSalesDraftsInfiniteQuery({});
  return (
    <Screen title={t('sales.drafts.title')}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('sales.drafts.empty')}
            message={t('sales.drafts.emptyHint')}
          />
        }
        getKey={({draft}) => draft.id}
        renderItem={({draft, customerName, depositAmount}) => (
          <CardRow
            title={customerName ?? t('customers.walkIn')}
            subtitle={joinParts(
              formatDate(draft.businessDate),
              depositAmount > 0 &&
                t('sales.drafts.deposit', {amount: formatMoney(depositAmount)}),
            )}
            value={formatMoney(draft.total)}
            trailing={<DraftBadge draft={draft} />}
            onPress={() =>
              navigation.navigate('DraftDetail', {draftId: draft.id})
            }
          />
        )}
      />
    </Screen>
  );
}
