import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DetailRow} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {ImportRow} from '../../../services/imports/importPlan';
import {groupBy, sumBy} from '../../../utils/collections';
import {joinParts} from '../../../utils/text';

/** The sum to compare with the file's own total: the opening stock per unit, or the opening balances. */
export function ReadyTotal({rows}: {rows: ImportRow[]}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatQuantity} = useFormatter();
  const rowsByUnit = groupBy(rows, row => ('unit' in row ? row.unit : null));
  const totals = [...rowsByUnit].map(([unit, unitRows]) => {
    const total = sumBy(unitRows, row =>
      'unit' in row ? row.openingStock : row.openingBalance,
    );
    return unit ? formatQuantity(total, unit) : formatMoney(total);
  });
  return (
    <View className="px-1">
      <DetailRow label={t('common.total')} value={joinParts(...totals)} />
    </View>
  );
}
