import type {Worksheet} from '../../api/spreadsheets';
import {productTable} from '../../database/schema/catalogue';
import {AppError} from '../../domain/errors';
import {type Period, resolvePeriod} from '../../domain/periods';
import {isInScope} from '../../domain/stocktake';
import {type Language, MESSAGES} from '../../i18n/messages';
import {type QueryContext, requirePermission} from '../context';
import {listHiddenScopes} from '../stocktakes/hiddenScopes';
import {
  EXPORT_DEFINITIONS,
  type ExportKind,
  type FileFormat,
} from './exportKinds';
import {type SheetOptions, countCells, readSheet} from './sheetQuery';

export interface ExportInput {
  kind: ExportKind;
  format: FileFormat;
  language: Language;
  /** Limits documents and entries. Stock and balances are always today's. */
  period: Period;
}

/** A workbook must fit the server's 20 MB of JSON, and a CSV file the phone's memory. */
const LIMITS = {
  xlsx: {maxCellCount: 1_500_000, errorCode: 'workbookTooLarge'},
  csv: {maxCellCount: 3_000_000, errorCode: 'csvTooLarge'},
} as const;

async function listHiddenProductIds(context: QueryContext): Promise<string[]> {
  const scopes = await listHiddenScopes(context);
  const products = await context.db
    .select({id: productTable.id, category: productTable.category})
    .from(productTable);
  return products
    .filter(product => scopes.some(scope => isInScope(scope, product)))
    .map(product => product.id);
}

/** Returns every row that the user may see. An export past the limit of its `format` is refused before a row is read. */
export async function readExportSheets(
  context: QueryContext,
  {kind, format, language, period}: ExportInput,
): Promise<Worksheet[]> {
  const {permission, sheets} = EXPORT_DEFINITIONS[kind];
  if (permission) {
    requirePermission(context, permission);
  }
  const options: SheetOptions = {
    messages: MESSAGES[language],
    range: resolvePeriod(period, context.today),
    today: context.today,
    hiddenProductIds: await listHiddenProductIds(context),
  };
  const queries = sheets.map(buildQuery => buildQuery(options));

  let remainingCellCount: number = LIMITS[format].maxCellCount;
  for (const query of queries) {
    remainingCellCount -= await countCells(context, query, remainingCellCount);
    if (remainingCellCount < 0) {
      throw new AppError(LIMITS[format].errorCode);
    }
  }

  const worksheets: Worksheet[] = [];
  for (const query of queries) {
    worksheets.push(await readSheet(context, query, options.messages));
  }
  return worksheets;
}
