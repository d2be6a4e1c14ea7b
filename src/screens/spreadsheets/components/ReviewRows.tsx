import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Badge, Card, CardRow} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {RowError} from '../../../services/imports/import.service';
import {getFieldColumn} from '../../../services/imports/importFields';
import type {ImportKind, ImportRow} from '../../../services/imports/importPlan';
import {getProductTitle, joinParts} from '../../../utils/text';

/** Shows the file's figures, which are not necessarily those of the books. */
export function RecordRow({
  row,
}: {
  row: ImportRow & {existingName?: string};
}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatQuantity, formatUnitPrice} = useFormatter();
  const {rowNumber, name, existingName = name} = row;
  const rowLabel = t('spreadsheets.import.row', {rowNumber});
  const existingLabel =
    existingName !== name &&
    t('spreadsheets.import.existingAs', {name: existingName});
  if (!('code' in row)) {
    return (
      <CardRow
        isCompact
        title={name}
        subtitle={joinParts(rowLabel, row.phone, existingLabel)}
        value={formatMoney(row.openingBalance)}
      />
    );
  }
  const {colour, batchNumber, rollNumber, openingStock, listPrice, unit} = row;
  return (
    <CardRow
      isCompact
      title={getProductTitle(row)}
      subtitle={joinParts(
        rowLabel,
        colour,
        batchNumber,
        rollNumber !== null && t('spreadsheets.import.roll', {rollNumber}),
        existingLabel,
      )}
      value={formatQuantity(openingStock, unit)}
      trailing={
        listPrice !== null && (
          <AppText variant="caption">
            {formatUnitPrice(listPrice, unit)}
          </AppText>
        )
      }
    />
  );
}

export function ErrorRow({
  kind,
  error,
}: {
  kind: ImportKind;
  error: RowError;
}): ReactElement {
  const {t} = useTranslation();
  const {rowNumber, code, field, cell, value} = error;
  const column =
    field && !cell
      ? t(`spreadsheets.columns.${getFieldColumn(kind, field)}`)
      : error.column;
  const cause =
    code === 'duplicateRow' && kind === 'products' ? 'duplicateStock' : code;
  return (
    <Card isPadded={false} className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <AppText variant="strong" className="flex-1" numberOfLines={2}>
          {joinParts(t('spreadsheets.import.row', {rowNumber}), column)}
        </AppText>
        {cell ? <Badge label={cell} tone="danger" /> : null}
      </View>
      <AppText variant="caption" tone="danger">
        {t(`spreadsheets.import.rowErrors.${cause}`, {value})}
      </AppText>
    </Card>
  );
}
