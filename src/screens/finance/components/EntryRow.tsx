import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardRow,
  type IconName,
  IconTile,
  type RowProps,
  type Tone,
} from '../../../components';
import type {LedgerKind} from '../../../domain/enums';
import {useOpenDocument} from '../../../hooks/useOpenDocument';
import type {EntrySummary} from '../../../services/finance/ledgerEntries.service';
import {joinParts} from '../../../utils/text';

export const KIND_ICONS: Record<LedgerKind, {name: IconName; tone: Tone}> = {
  sale: {name: 'receipt-outline', tone: 'accent'},
  purchase: {name: 'cart-outline', tone: 'accent'},
  processingFee: {name: 'color-fill-outline', tone: 'accent'},
  processingExtra: {name: 'color-fill-outline', tone: 'danger'},
  priceCorrection: {name: 'pricetag-outline', tone: 'warning'},
  return: {name: 'return-down-back-outline', tone: 'warning'},
  receipt: {name: 'cash-outline', tone: 'success'},
  payment: {name: 'cash-outline', tone: 'danger'},
  payout: {name: 'arrow-undo-outline', tone: 'warning'},
  writeOff: {name: 'cut-outline', tone: 'warning'},
  openingBalance: {name: 'book-outline', tone: 'accent'},
  openingCash: {name: 'wallet-outline', tone: 'accent'},
  income: {name: 'trending-up-outline', tone: 'success'},
  expense: {name: 'trending-down-outline', tone: 'danger'},
};

type EntryRowProps = Pick<
  RowProps,
  'title' | 'subtitle' | 'value' | 'valueTone' | 'trailing'
> & {entry: EntrySummary};

/** A list row that opens the entry's document, or the entry itself when it has none. A cancelled pair is greyed. */
export function EntryRow({
  entry,
  subtitle,
  valueTone,
  ...rowProps
}: EntryRowProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const getDocumentOpener = useOpenDocument();
  const {name, tone} = KIND_ICONS[entry.kind];
  const isCancelled = entry.isReversed || entry.reversesId !== null;
  return (
    <CardRow
      {...rowProps}
      isCompact
      subtitle={joinParts(
        entry.isReversed && t('finance.entry.reversed'),
        subtitle,
        entry.note,
      )}
      valueTone={isCancelled ? 'muted' : valueTone}
      leading={
        <IconTile name={name} tone={isCancelled ? 'neutral' : tone} size={32} />
      }
      onPress={
        getDocumentOpener(entry) ??
        (() => navigate('LedgerEntry', {entryId: entry.id}))
      }
    />
  );
}
