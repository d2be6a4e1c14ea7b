import {v7 as createId} from 'uuid';
import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {getRecord} from '../../database/records';
import {
  type Stocktake,
  stocktakeLineTable,
} from '../../database/schema/stocktakes';
import {AppError} from '../../domain/errors';
import type {StocktakeScope} from '../../domain/stocktake';
import {type CommandContext, requirePermission} from '../context';
import {getAuthorFields, issueDocumentNumber} from '../documents';
import {isCountedIn} from './varianceExpressions';

export type StocktakeInput = Pick<Stocktake, 'mode'> & Partial<StocktakeScope>;

const ERROR_BY_STATE = {
  counting: 'stocktakeCounting',
  review: 'stocktakeInReview',
  posted: 'stocktakeClosed',
  cancelled: 'stocktakeClosed',
} as const;

/** Returns the stocktake if the user may change it and it is in one of `states`. */
export async function requireStocktake(
  context: CommandContext,
  stocktakeId: string,
  states: Stocktake['state'][],
): Promise<Stocktake> {
  requirePermission(context, 'manageStock');
  const stocktake = await getRecord(context, 'stocktake', stocktakeId);
  if (!states.includes(stocktake.state)) {
    throw new AppError(ERROR_BY_STATE[stocktake.state]);
  }
  return stocktake;
}

/** Returns the new stocktake's id. */
export async function startStocktake(
  context: CommandContext,
  {mode, category = null, productIds = null}: StocktakeInput,
): Promise<string> {
  requirePermission(context, 'manageStock');
  if (productIds?.length === 0) {
    throw new AppError('required', {field: 'productIds'});
  }
  const id = createId();
  await commitMutation(context, 'startStocktake', [
    buildCreation('stocktake', {
      id,
      documentNumber: await issueDocumentNumber(context, 'stocktake'),
      mode,
      category,
      productIds,
      state: 'counting',
      businessDate: context.today,
      ...getAuthorFields(context),
    }),
  ]);
  return id;
}

/** Ends the counting, which reveals the system quantities of a blind stocktake. */
export async function reviewStocktake(
  context: CommandContext,
  stocktakeId: string,
): Promise<void> {
  const stocktake = await requireStocktake(context, stocktakeId, ['counting']);
  const lineCount = await context.db.$count(
    stocktakeLineTable,
    isCountedIn(stocktakeId),
  );
  if (lineCount === 0) {
    throw new AppError('nothingCounted');
  }
  await commitMutation(context, 'reviewStocktake', [
    buildLockedUpdate('stocktake', stocktake, {state: 'review'}),
  ]);
}

export async function resumeStocktake(
  context: CommandContext,
  stocktakeId: string,
): Promise<void> {
  const stocktake = await requireStocktake(context, stocktakeId, ['review']);
  await commitMutation(context, 'resumeStocktake', [
    buildLockedUpdate('stocktake', stocktake, {state: 'counting'}),
  ]);
}

export async function cancelStocktake(
  context: CommandContext,
  stocktakeId: string,
): Promise<void> {
  const stocktake = await requireStocktake(context, stocktakeId, [
    'counting',
    'review',
  ]);
  await commitMutation(context, 'cancelStocktake', [
    buildLockedUpdate('stocktake', stocktake, {state: 'cancelled'}),
  ]);
}
