import type {ReactElement} from 'react';
import {IconTile, Row, type RowProps} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {LedgerEntry} from '../../../database/schema/ledger';
import {joinParts} from '../../../utils/text';
import {KIND_ICONS} from '../../finance/components/EntryRow';
import {useLedgerText} from '../../finance/useLedgerText';

/** A ledger entry in a document's history. */
export function HistoryRow({
  entry,
  ...rowProps
}: {entry: LedgerEntry} & Pick<
  RowProps,
  'onPress' | 'trailing'
>): ReactElement {
  const {formatAmount, formatDate} = useFormatter();
  const {getEntryTitle, getMethodLabel} = useLedgerText();
  return (
    <Row
      {...rowProps}
      isCompact
      leading={<IconTile {...KIND_ICONS[entry.kind]} />}
      title={getEntryTitle(entry)}
      subtitle={joinParts(
        formatDate(entry.businessDate),
        getMethodLabel(entry),
        entry.note,
      )}
      value={formatAmount(entry.amount)}
    />
  );
}
