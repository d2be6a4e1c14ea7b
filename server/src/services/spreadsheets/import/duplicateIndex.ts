import type {ImportRow} from '../../../schemas/importRows.js';
import type {FieldError} from './parseRow.js';

/** The fields on which all rows of one product code must agree. */
const PRODUCT_IDENTITY_FIELDS = ['name', 'unit'] as const;

/** Finds the rows that repeat or contradict an earlier row of the same file. */
export class DuplicateIndex {
  private readonly rowKeys = new Set<string>();
  private readonly productsByCode = new Map<string, ImportRow<'products'>>();

  /** Adds `row`, and returns its errors. */
  addRow(row: ImportRow): FieldError[] {
    if (!('code' in row)) {
      return this.addKey('name', [row.name, row.phone]);
    }
    const code = row.code.toLowerCase();
    const firstRow = this.productsByCode.get(code) ?? row;
    this.productsByCode.set(code, firstRow);
    const field = PRODUCT_IDENTITY_FIELDS.find(
      name => row[name] !== firstRow[name],
    );
    return field
      ? [{field, code: 'conflictingRow'}]
      : this.addKey('code', [
          code,
          row.colour,
          row.batchNumber,
          String(row.rollNumber),
        ]);
  }

  private addKey(field: FieldError['field'], keyParts: string[]): FieldError[] {
    const key = keyParts.join('\n').normalize('NFKC').toLowerCase();
    if (this.rowKeys.has(key)) {
      return [{field, code: 'duplicateRow'}];
    }
    this.rowKeys.add(key);
    return [];
  }
}
