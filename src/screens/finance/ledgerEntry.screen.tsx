import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  Divider,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../components';
import {useFormatter, usePermission} from '../../context/shopContext';
import {findReversalRefusal, getEntryMagnitude} from '../../domain/ledger';
import {financeApi} from '../../features/finance/financeApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOpenDocument} from '../../hooks/useOpenDocument';
import type {
  EntryDetails,
  EntrySummary,
} from '../../services/finance/ledgerEntries.service';
import {joinParts} from '../../utils/text';
import {ReversalSheet} from './components/ReversalSheet';
import {TotalHeading} from './components/TotalHeading';
import {useLedgerText} from './useLedgerText';

function EntryCard({entry}: {entry: EntrySummary}): ReactElement {
  const {t} = useTranslation();
  const {formatFullDate, formatInstant} = useFormatter();
  const {getEntryTitle, getMethodLabel, getPartyName} = useLedgerText();
  const details: [label: string, value: string | null][] = [
    [
      t(`common.pickers.${entry.partyType ?? 'customer'}.label`),
      getPartyName(entry),
    ],
    [t('common.date'), formatFullDate(entry.businessDate)],
    [t('common.paymentMethod'), getMethodLabel(entry)],
    [t(entry.reversesId ? 'common.reason' : 'common.note'), entry.note],
    [t('finance.entry.recordedBy'), entry.authorName],
    [t('finance.entry.recordedAt'), formatInstant(entry.createdAt)],
  ];
  return (
    <Card>
      <TotalHeading
        label={getEntryTitle(entry)}
        amount={getEntryMagnitude(entry)}
        tone={entry.isReversed ? 'muted' : 'default'}
      />
      <Divider />
      {details.map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}

function EntryLinks({
  entry,
  counterpart,
  billEntry,
}: EntryDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate} = useFormatter();
  const {getBillTitle, getEntryTitle} = useLedgerText();
  const documentEntry = entry.documentId ? entry : billEntry;
  const openDocument = useOpenDocument()(documentEntry ?? entry);
  return (
    <RowGroup>
      {documentEntry && openDocument && (
        <Row
          isCompact
          hasChevron
          title={getBillTitle(documentEntry)}
          subtitle={t(`finance.kinds.${documentEntry.kind}`)}
          onPress={openDocument}
        />
      )}
      {counterpart && (
        <Row
          isCompact
          hasChevron
          title={
            entry.reversesId
              ? t('finance.entry.original')
              : getEntryTitle(counterpart)
          }
          subtitle={joinParts(
            formatDate(counterpart.businessDate),
            counterpart.note,
          )}
          onPress={() => navigate('LedgerEntry', {entryId: counterpart.id})}
        />
      )}
    </RowGroup>
  );
}

function EntryBody(details: EntryDetails): ReactElement {
  const {t} = useTranslation();
  const canReverse = usePermission('manageFinance');
  const reversal = useDisclosure();
  const {entry} = details;
  const refusal = findReversalRefusal(entry);
  return (
    <>
      <ScrollBody
        footer={
          canReverse &&
          !refusal && (
            <Button
              variant="secondaryDanger"
              label={t('finance.entry.reverse')}
              onPress={reversal.open}
            />
          )
        }>
        <EntryCard entry={entry} />
        {refusal && (canReverse || entry.isReversed) && (
          <Banner
            tone={entry.isReversed ? 'warning' : 'accent'}
            text={t(`errors.${refusal}`)}
          />
        )}
        <EntryLinks {...details} />
      </ScrollBody>
      {reversal.isOpen && (
        <ReversalSheet entry={entry} onClose={reversal.close} />
      )}
    </>
  );
}

export function LedgerEntryScreen({
  route,
}: ScreenProps<'LedgerEntry'>): ReactElement {
  const {t} = useTranslation();
  const query = financeApi.useGetEntryDetailsQuery(route.params.entryId);
  return (
    <Screen title={t('finance.entry.title')}>
      <QueryView query={query}>
        {details => <EntryBody {...details} />}
      </QueryView>
    </Screen>
  );
}
