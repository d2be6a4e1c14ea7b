import {v7 as createId} from 'uuid';
import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord, getRecord} from '../../database/records';
import type {
  PurchaseLine,
  PurchaseOrder,
} from '../../database/schema/purchases';
import {type BusinessDate, addDays} from '../../domain/dates';
import {AppError} from '../../domain/errors';
import {calculateLineAmount} from '../../domain/numbers';
import {
  type PricedLine,
  calculatePurchaseTotal,
} from '../../domain/purchaseOrder';
import {type CommandContext, requirePermission} from '../context';
import {getAuthorFields, issueDocumentNumber} from '../documents';
import {requireStockQuantity} from '../stock/stockPostings';
import {requirePurchaseAction} from './purchaseActions';

export interface PurchaseInput {
  /** Chosen when the form opens, so that saving the same form twice creates one order. */
  id: string;
  supplierId: string;
  lines: PricedLine[];
  businessDate?: BusinessDate;
  /** Defaults to the end of the supplier's lead time. */
  expectedDate?: BusinessDate | null;
  note?: string;
}

type EditableFields = Pick<
  PurchaseOrder,
  'supplierId' | 'lines' | 'total' | 'businessDate' | 'expectedDate' | 'note'
>;

export function validatePricedLines(lines: PricedLine[]): void {
  if (lines.length === 0) {
    throw new AppError('noLines');
  }
  if (lines.some(line => line.unitPrice < 0)) {
    throw new AppError('mustNotBeNegative');
  }
}

async function buildEditableFields(
  context: CommandContext,
  input: PurchaseInput,
): Promise<EditableFields> {
  validatePricedLines(input.lines);
  const supplier = await getRecord(context, 'supplier', input.supplierId);
  const {
    businessDate = context.today,
    expectedDate = addDays(businessDate, supplier.leadTimeDays),
    note = '',
  } = input;
  const lines: PurchaseLine[] = [];
  for (const line of input.lines) {
    const {productId, colour, unit, quantity, unitPrice} = line;
    const product = await getRecord(context, 'product', productId);
    lines.push({
      id: createId(),
      productId,
      colour,
      unit,
      quantity,
      stockQuantity: requireStockQuantity(line, product),
      unitPrice,
      amount: calculateLineAmount(quantity, unitPrice),
    });
  }
  return {
    supplierId: supplier.id,
    lines,
    total: calculatePurchaseTotal(lines),
    businessDate,
    expectedDate,
    note,
  };
}

export async function buildPurchaseOrder(
  context: CommandContext,
  input: PurchaseInput,
  state: PurchaseOrder['state'],
): Promise<Omit<PurchaseOrder, 'version'>> {
  return {
    id: input.id,
    ...(await buildEditableFields(context, input)),
    documentNumber: await issueDocumentNumber(context, 'purchaseOrder'),
    state,
    ...getAuthorFields(context),
  };
}

/** Saves a draft or a placed order. Neither moves stock or money. Returns the order's id. */
export async function createPurchaseOrder(
  context: CommandContext,
  input: PurchaseInput & {state: 'draft' | 'ordered'},
): Promise<string> {
  requirePermission(context, 'managePurchases');
  if (!(await findRecord(context, 'purchaseOrder', input.id))) {
    await commitMutation(context, 'createPurchaseOrder', [
      buildCreation(
        'purchaseOrder',
        await buildPurchaseOrder(context, input, input.state),
      ),
    ]);
  }
  return input.id;
}

/** The edit is locked, so that it cannot replace lines that another phone has received goods for. */
export async function updatePurchaseOrder(
  context: CommandContext,
  input: PurchaseInput,
): Promise<void> {
  const order = await requirePurchaseAction(context, input.id, 'edit');
  await commitMutation(context, 'updatePurchaseOrder', [
    buildLockedUpdate(
      'purchaseOrder',
      order,
      await buildEditableFields(context, input),
    ),
  ]);
}

/** An expected date that came from the supplier's lead time starts again from today. */
export async function placePurchaseOrder(
  context: CommandContext,
  id: string,
): Promise<void> {
  const order = await requirePurchaseAction(context, id, 'place');
  const {leadTimeDays} = await getRecord(context, 'supplier', order.supplierId);
  const expectedDate =
    order.expectedDate === addDays(order.businessDate, leadTimeDays)
      ? addDays(context.today, leadTimeDays)
      : order.expectedDate;
  await commitMutation(context, 'placePurchaseOrder', [
    buildLockedUpdate('purchaseOrder', order, {state: 'ordered', expectedDate}),
  ]);
}

/** Stops waiting for the rest of a part-received order. */
export async function closePurchaseOrder(
  context: CommandContext,
  id: string,
): Promise<void> {
  const order = await requirePurchaseAction(context, id, 'close');
  await commitMutation(context, 'closePurchaseOrder', [
    buildLockedUpdate('purchaseOrder', order, {state: 'closed'}),
  ]);
}

export async function cancelPurchaseOrder(
  context: CommandContext,
  id: string,
): Promise<void> {
  const order = await requirePurchaseAction(context, id, 'cancel');
  await commitMutation(context, 'cancelPurchaseOrder', [
    buildLockedUpdate('purchaseOrder', order, {state: 'cancelled'}),
  ]);
}
