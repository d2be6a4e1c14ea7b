import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  PagedList,
  Row,
  RowGroup,
  Screen,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {getEntryMagnitude} from '../../domain/ledger';
import {financeApi} from '../../features/finance/financeApi';
import {useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import type {EntrySummary} from '../../services/finance/ledgerEntries.service';
import type {PaymentPair} from '../../services/finance/similarPayments.service';
import {joinParts} from '../../utils/text';
import {ReversalSheet} from './components/ReversalSheet';
import {useLedgerText} from './useLedgerText';

interface PaymentPairCardProps {
  pair: PaymentPair;
  onReverse(entry: EntrySummary): void;
}

function PaymentPairCard({
  pair: {entries, ...pairKey},
  onReverse,
}: PaymentPairCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatInstant, formatMoney} = useFormatter();
  const {getEntryTitle, getMethodLabel} = useLedgerText();
  const dismissal = useAction(
    useCommand(financeApi.endpoints.dismissSimilarPayments),
  );
  const [firstEntry] = entries;
  return (
    <RowGroup>
      <Row
        title={firstEntry.partyName ?? ''}
        subtitle={getEntryTitle(firstEntry)}
        value={formatMoney(getEntryMagnitude(firstEntry))}
        statusTone="warning"
      />
      {entries.map(entry => (
        <Row
          key={entry.id}
          isCompact
          title={joinParts(
            formatDate(entry.businessDate),
            getMethodLabel(entry),
            entry.note,
          )}
          subtitle={joinParts(
            entry.authorName,
            t('finance.similar.device', {deviceCode: entry.deviceCode}),
            formatInstant(entry.createdAt),
          )}
          trailing={
            <Button
              variant="link"
              label={t('finance.similar.reverse')}
              onPress={() => onReverse(entry)}
            />
          }
        />
      ))}
      <View className="p-3">
        <Button
          variant="secondary"
          label={t('finance.similar.dismiss')}
          onPress={() => dismissal.run(pairKey)}
        />
      </View>
    </RowGroup>
  );
}

export function SimilarPaymentsScreen(): ReactElement {
  const {t} = useTranslation();
  const [reversingEntry, setReversingEntry] = useState<EntrySummary | null>(
    null,
  );
  const query = financeApi.useListSimilarPaymentsInfiniteQuery({});
  const hasPairs = Boolean(query.data?.pages[0].items.length);
  return (
    <Screen title={t('finance.similar.title')}>
      <PagedList
        query={query}
        header={
          hasPairs && <Banner tone="warning" text={t('finance.similar.hint')} />
        }
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('finance.similar.empty')}
            message={t('finance.similar.emptyHint')}
          />
        }
        getKey={pair => pair.firstEntryId + pair.secondEntryId}
        renderItem={pair => (
          <PaymentPairCard pair={pair} onReverse={setReversingEntry} />
        )}
      />
      {reversingEntry && (
        <ReversalSheet
          entry={reversingEntry}
          defaultReason={t('finance.similar.reason')}
          onClose={() => setReversingEntry(null)}
        />
      )}
    </Screen>
  );
}
