// Every change locks the draft, so that an approval never attaches to content that the owner did not see.
import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord, getRecord} from '../../database/records';
import type {SalesDraft} from '../../database/schema/sales';
import {isRestrictedRating} from '../../domain/credit';
import {AppError} from '../../domain/errors';
import {hasPermission} from '../../domain/permissions';
import {type OrderContent, calculateOrderTotal} from '../../domain/salesOrder';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {getAuthorFields} from '../documents';
import {recordPayment} from '../finance/payment.service';
import {getDepositAmount} from './billEntries';
import {
  type SalesOrderInput,
  getOrderCustomer,
  normalizeOrderContent,
  validateOrderInput,
} from './orderInput';

function serializeContent(content: OrderContent): string {
  return JSON.stringify(normalizeOrderContent(content));
}

/** Whether the owner approved `draft`, and `input` does not differ from it. */
export function isApprovedAsDrafted(
  draft: SalesDraft | undefined,
  input: SalesOrderInput,
): boolean {
  return (
    draft !== undefined &&
    draft.approvedBy !== null &&
    draft.customerId === input.customerId &&
    serializeContent(draft.content as OrderContent) === serializeContent(input)
  );
}

/** Returns the draft that `input` continues, if any. A deposit is on its payer's account, so it fixes the customer. */
export async function findContinuedDraft(
  context: QueryContext,
  input: SalesOrderInput,
): Promise<SalesDraft | undefined> {
  const draft = await findRecord(context, 'salesDraft', input.id);
  if (draft?.state === 'posted') {
    throw new AppError('draftAlreadyPosted');
  }
  if (draft?.state === 'open' && draft.customerId !== input.customerId) {
    const deposit = await getDepositAmount(context, draft);
    if (deposit > 0) {
      throw new AppError('draftHasDeposit', {field: 'customerId', deposit});
    }
  }
  return draft;
}

/** Saves `input` without posting it, and records `paidAmount` as a deposit. Returns the draft's id. */
export async function saveSalesDraft(
  context: CommandContext,
  input: SalesOrderInput,
): Promise<string> {
  requirePermission(context, 'sell');
  const {
    id,
    customerId,
    paidAmount,
    paymentMethod,
    businessDate = context.today,
  } = input;
  const {role, userId} = context.session;
  validateOrderInput(input);
  if (customerId === null && paidAmount > 0) {
    throw new AppError('depositNeedsCustomer', {field: 'customerId'});
  }
  const draft = await findContinuedDraft(context, input);
  const customer = await getOrderCustomer(context, customerId);
  const needsApproval = isRestrictedRating(customer?.creditRating);
  const keptApproval =
    draft && isApprovedAsDrafted(draft, input) ? draft.approvedBy : null;
  const fields = {
    customerId,
    content: normalizeOrderContent(input),
    total: calculateOrderTotal(input),
    businessDate,
    needsApproval,
    approvedBy:
      needsApproval && hasPermission(role, 'manageCredit')
        ? userId
        : keptApproval,
    state: 'open',
  } as const;
  await commitMutation(context, 'saveSalesDraft', [
    draft
      ? buildLockedUpdate('salesDraft', draft, fields)
      : buildCreation('salesDraft', {
          id,
          ...fields,
          ...getAuthorFields(context),
        }),
  ]);
  if (paidAmount > 0) {
    await recordPayment(context, {
      partyType: 'customer',
      partyId: customerId,
      billId: id,
      amount: paidAmount,
      paymentMethod,
      businessDate,
    });
  }
  return id;
}

async function getOpenDraft(
  context: QueryContext,
  draftId: string,
): Promise<SalesDraft> {
  const draft = await getRecord(context, 'salesDraft', draftId);
  if (draft.state !== 'open') {
    throw new AppError(
      draft.state === 'posted' ? 'draftAlreadyPosted' : 'conflict',
    );
  }
  return draft;
}

export async function approveSalesDraft(
  context: CommandContext,
  draftId: string,
): Promise<void> {
  requirePermission(context, 'manageCredit');
  await commitMutation(context, 'approveSalesDraft', [
    buildLockedUpdate('salesDraft', await getOpenDraft(context, draftId), {
      approvedBy: context.session.userId,
    }),
  ]);
}

/** Its deposit becomes the customer's credit. */
export async function discardSalesDraft(
  context: CommandContext,
  draftId: string,
): Promise<void> {
  requirePermission(context, 'sell');
  await commitMutation(context, 'discardSalesDraft', [
    buildLockedUpdate('salesDraft', await getOpenDraft(context, draftId), {
      state: 'discarded',
      approvedBy: null,
    }),
  ]);
}
