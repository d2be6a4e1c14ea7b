import type {ColumnName} from '../exports/sheetQuery';
import type {ImportField, ImportKind, ImportRow} from './importPlan';

/** The fields of each kind of file, in the order of its template. */
export const IMPORT_FIELDS: {
  [Kind in ImportKind]: (ImportField & keyof ImportRow<Kind>)[];
} = {
  products: [
    'code',
    'name',
    'unit',
    'listPrice',
    'cost',
    'colour',
    'batchNumber',
    'rollNumber',
    'openingStock',
    'category',
    'composition',
    'widthCm',
    'gsm',
    'yarnCount',
    'density',
    'barcode',
    'colours',
    'reorderPoint',
  ],
  customers: [
    'name',
    'phone',
    'openingBalance',
    'dueDays',
    'dueBasis',
    'creditLimit',
    'creditRating',
    'address',
    'email',
    'remind',
    'remindByEmail',
    'note',
  ],
  suppliers: [
    'name',
    'phone',
    'openingBalance',
    'dueDays',
    'dueBasis',
    'isProcessor',
    'leadTimeDays',
    'address',
    'note',
  ],
};

export function getFieldColumn(
  kind: ImportKind,
  field: ImportField,
): ColumnName {
  return kind === 'products' && field === 'name' ? 'productName' : field;
}
