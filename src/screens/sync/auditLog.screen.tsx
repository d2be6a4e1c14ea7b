import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  CardRow,
  EmptyState,
  FieldRow,
  OptionInput,
  PagedList,
  PeriodPicker,
  Screen,
  type Tone,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {auditApi} from '../../features/sync/auditApi';
import {
  AUDIT_KINDS,
  type AuditFilter,
} from '../../services/audit/auditLog.service';
import type {
  MutationStatus,
  MutationSummary,
} from '../../services/audit/mutationSummary';
import {AuditEntrySheet} from './components/AuditEntrySheet';
import {useMutationText} from './useMutationText';

const TONE_BY_STATUS: Record<MutationStatus, Tone> = {
  accepted: 'accent',
  waiting: 'warning',
  deferred: 'warning',
  rejected: 'danger',
  resubmitted: 'neutral',
};

function AuditFilters({
  filter,
  onChange,
}: {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}): ReactElement {
  const {t} = useTranslation();
  const {data: authors = []} = auditApi.useListAuditAuthorsQuery();
  return (
    <>
      <FieldRow>
        <OptionInput
          label={t('audit.person')}
          options={[
            {value: null, label: t('audit.everyone')},
            ...authors.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={filter.userId}
          onChange={userId => onChange({...filter, userId})}
        />
        <OptionInput
          label={t('audit.kind')}
          options={[
            {value: null, label: t('audit.allKinds')},
            ...AUDIT_KINDS.map(kind => ({
              value: kind,
              label: t(`audit.kinds.${kind}`),
            })),
          ]}
          value={filter.kind}
          onChange={kind => onChange({...filter, kind})}
        />
      </FieldRow>
      <PeriodPicker
        presets={['all', 'today', 'last7Days']}
        value={filter.period}
        onChange={period => onChange({...filter, period})}
      />
    </>
  );
}

export function AuditLogScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const {getActionText, getAuthorText} = useMutationText();
  const [filter, setFilter] = useState<AuditFilter>({
    userId: null,
    kind: null,
    period: 'all',
  });
  const [openEntry, setOpenEntry] = useState<MutationSummary | null>(null);
  const query = auditApi.useListAuditEntriesInfiniteQuery(filter);
  return (
    <Screen title={t('audit.title')}>
      <PagedList
        query={query}
        header={<AuditFilters filter={filter} onChange={setFilter} />}
        isFiltered={
          Boolean(filter.userId ?? filter.kind) || filter.period !== 'all'
        }
        empty={
          <EmptyState
            icon="time-outline"
            title={t('audit.empty')}
            message={t('audit.emptyHint')}
          />
        }
        getKey={({id, source}) => source + id}
        renderItem={entry => (
          <CardRow
            title={getActionText(entry)}
            subtitle={`${entry.subjectTitle}\n${getAuthorText(entry)}`.trim()}
            value={
              entry.amount === null ? undefined : formatMoney(entry.amount)
            }
            statusTone={TONE_BY_STATUS[entry.status]}
            trailing={
              entry.status !== 'accepted' && (
                <Badge
                  label={t(`audit.statuses.${entry.status}`)}
                  tone={TONE_BY_STATUS[entry.status]}
                />
              )
            }
            onPress={() => setOpenEntry(entry)}
          />
        )}
      />
      {openEntry && (
        <AuditEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />
      )}
    </Screen>
  );
}
