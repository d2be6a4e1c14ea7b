import type {Change} from '../../../models';
import type {ImportPreview} from '../../api/spreadsheets';
import {
  MAX_MUTATION_JSON_LENGTH,
  commitMutation,
} from '../../database/commitMutation';
import {splitIntoChunks} from '../../utils/collections';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import type {ImportRow, RowErrorCode, RowPlan} from './importPlan';
import {createPartyPlanner} from './planParties';
import {createProductPlanner} from './planProducts';

export type RowError = Omit<ImportPreview['errors'][number], 'code'> & {
  code: RowErrorCode;
};

export interface ImportReview {
  readyRows: ImportRow[];
  existingRows: (ImportRow & {existingName: string})[];
  /** In row order. A row can have several. */
  errors: RowError[];
  /** Also counts the rows whose errors the server did not list. */
  invalidRowCount: number;
}

export interface ImportInput {
  preview: ImportPreview;
  onProgress?(writtenRatio: number): void;
}

const ACTION_BY_KIND = {
  products: 'importProducts',
  customers: 'importCustomers',
  suppliers: 'importSuppliers',
} as const;

/** Small enough that progress moves often, and that a conflict rejects few rows. */
const CHANGES_PER_MUTATION = 1000;
const ROWS_PER_PLANNING_STEP = 1000;

/** Lets the screen render during a long computation. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

async function applyPlanner<Row extends ImportRow>(
  rows: Row[],
  planRow: (values: Omit<Row, 'rowNumber'>) => RowPlan,
): Promise<Record<number, RowPlan>> {
  const plans: Record<number, RowPlan> = {};
  for (const chunk of splitIntoChunks(rows, ROWS_PER_PLANNING_STEP)) {
    for (const {rowNumber, ...values} of chunk) {
      plans[rowNumber] = planRow(values);
    }
    await yieldToEventLoop();
  }
  return plans;
}

/** Returns the plan of each row of `preview`, by its row number. */
async function planRows(
  context: QueryContext,
  {kind, rows}: ImportPreview,
): Promise<Record<number, RowPlan>> {
  requirePermission(context, 'manageShop');
  switch (kind) {
    case 'products':
      return applyPlanner(rows, await createProductPlanner(context, rows));
    case 'customers':
      return applyPlanner(rows, await createPartyPlanner(context, 'customer'));
    case 'suppliers':
      return applyPlanner(rows, await createPartyPlanner(context, 'supplier'));
  }
}

/** Sorts the rows of `preview` by what `importRows` would do with them now. */
export async function reviewImport(
  context: QueryContext,
  preview: ImportPreview,
): Promise<ImportReview> {
  const plans = await planRows(context, preview);
  const review: ImportReview = {
    readyRows: [],
    existingRows: [],
    errors: [...preview.errors],
    invalidRowCount: preview.invalidRowCount,
  };
  for (const row of preview.rows) {
    const {rowNumber} = row;
    const plan = plans[rowNumber];
    if (plan.status === 'ready') {
      review.readyRows.push(row);
    } else if (plan.status === 'existing') {
      review.existingRows.push({...row, existingName: plan.existingName});
    } else {
      const {code, field, value} = plan;
      const column = preview.columns.find(
        (_, index) => preview.mapping[index] === field,
      );
      review.invalidRowCount += 1;
      review.errors.push({
        rowNumber,
        code,
        field,
        value,
        column: column?.header ?? '',
        cell: column ? column.letter + rowNumber : null,
      });
    }
  }
  review.errors.sort((first, second) => first.rowNumber - second.rowNumber);
  return review;
}

/** Writes the valid rows that the shop does not have yet, and returns their count. No row spans two mutations. */
export async function importRows(
  context: CommandContext,
  {preview, onProgress}: ImportInput,
): Promise<number> {
  const action = ACTION_BY_KIND[preview.kind];
  const plans = Object.values(await planRows(context, preview)).filter(
    plan => plan.status === 'ready',
  );
  let changes: Change[] = [];
  let jsonLength = 0;
  for (const [index, plan] of plans.entries()) {
    const rowChanges = plan.buildChanges(context);
    const rowJsonLength = JSON.stringify(rowChanges).length;
    if (
      changes.length >= CHANGES_PER_MUTATION ||
      jsonLength + rowJsonLength > MAX_MUTATION_JSON_LENGTH
    ) {
      await commitMutation(context, action, changes);
      changes = [];
      jsonLength = 0;
      onProgress?.(index / plans.length);
      await yieldToEventLoop();
    }
    changes.push(...rowChanges);
    jsonLength += rowJsonLength;
  }
  await commitMutation(context, action, changes);
  return plans.length;
}
