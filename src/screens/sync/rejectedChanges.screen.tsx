import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PagedList, Screen} from '../../components';
import {auditApi} from '../../features/sync/auditApi';
import {RejectedChangeCard} from './components/RejectedChangeCard';

export function RejectedChangesScreen(): ReactElement {
  const {t} = useTranslation();
  const query = auditApi.useListRejectedChangesInfiniteQuery({});
  return (
    <Screen title={t('sync.rejected.title')}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('sync.rejected.empty')}
            message={t('sync.rejected.emptyHint')}
          />
        }
        getKey={entry => entry.id}
        renderItem={entry => <RejectedChangeCard entry={entry} />}
      />
    </Screen>
  );
}
