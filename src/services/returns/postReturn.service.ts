import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord} from '../../database/records';
import type {BusinessDate} from '../../domain/dates';
import type {ReturnKind} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import {RETURN_KIND_RULES, type ReturnRequest} from '../../domain/goodsReturn';
import type {RefundMethod} from '../../domain/refund';
import {sumBy} from '../../utils/collections';
import type {CommandContext} from '../context';
import {
  type DocumentReference,
  getAuthorFields,
  issueDocumentNumber,
} from '../documents';
import {buildLedgerEntry} from '../finance/ledgerPostings';
import {
  type BillCredit,
  buildWriteOffReductions,
} from '../finance/writeOffReductions';
import {buildStockMoves} from '../stock/stockPostings';
import {type ReturnLinePosting, planReturnLine} from './returnLines';
import {
  type ReturnSource,
  type SourceLine,
  getReturnSource,
} from './returnSource.service';
import type {SourceKey} from './sourceDocuments';

export interface ReturnInput extends SourceKey {
  /** Chosen when the form opens, so that saving the same form twice posts once. */
  id: string;
  /** `sourceLineId` is a sales line, a receipt line or a lot of incoming goods. Each may appear once. */
  lines: (ReturnRequest & {sourceLineId: string})[];
  /** A walk-in customer has no account to offset, and is always paid out. */
  refundMethod: RefundMethod;
  businessDate?: BusinessDate;
  note?: string;
}

interface PlannedLine {
  sourceLine: SourceLine;
  posting: ReturnLinePosting;
}

function planLines(
  source: ReturnSource,
  requests: ReturnInput['lines'],
  businessDate: BusinessDate,
): PlannedLine[] {
  if (source.document.state === 'voided') {
    throw new AppError('sourceVoided', {
      number: source.document.documentNumber,
    });
  }
  if (requests.length === 0) {
    throw new AppError('noReturnedGoods');
  }
  const unusedLines = new Map(source.lines.map(line => [line.id, line]));
  return requests.map(request => {
    const sourceLine = unusedLines.get(request.sourceLineId);
    if (!sourceLine) {
      throw new RangeError(
        `sourceLineId ${request.sourceLineId} is repeated or is not a line of ${source.document.id}`,
      );
    }
    if (businessDate < sourceLine.businessDate) {
      throw new AppError('returnPrecedesSource', {field: 'businessDate'});
    }
    unusedLines.delete(sourceLine.id);
    return {sourceLine, posting: planReturnLine(sourceLine, request)};
  });
}

/** An order or a goods receipt is one bill, but each lot of a processing order is a bill of its own. */
function listBillCredits(
  {kind, sourceId}: SourceKey,
  lines: PlannedLine[],
): BillCredit[] {
  return kind === 'processing'
    ? lines.map(({sourceLine, posting}) => ({
        billId: sourceLine.id,
        amount: posting.amount,
      }))
    : [{billId: sourceId, amount: sumBy(lines, line => line.posting.amount)}];
}

function buildLineChanges(
  context: CommandContext,
  kind: ReturnKind,
  reference: DocumentReference,
  {sourceLine, posting: {moves, ...figures}}: PlannedLine,
): Change[] {
  const lineId = createId();
  const goods = {productId: sourceLine.product.id, batchId: sourceLine.batchId};
  const changes = [
    buildCreation('returnLine', {
      id: lineId,
      returnId: reference.documentId,
      kind,
      sourceLineId: sourceLine.id,
      ...goods,
      unit: sourceLine.unit,
      ...figures,
    }),
    ...buildStockMoves(
      context,
      {...reference, lineId},
      {...goods, moves},
      RETURN_KIND_RULES[kind].stockSign,
    ),
  ];
  if (kind === 'purchase') {
    changes.push(
      buildCreation('costEntry', {
        id: createId(),
        ...reference,
        lineId,
        batchId: goods.batchId,
        quantity: -figures.stockQuantity,
        amount: -figures.amount,
      }),
    );
  }
  return changes;
}

/** Posts a return of any kind: it moves the stock back, and credits the party at once. Returns the return's id. */
export async function postReturn(
  context: CommandContext,
  input: ReturnInput,
): Promise<string> {
  const {id, kind, sourceId, note, businessDate = context.today} = input;
  if (await findRecord(context, 'goodsReturn', id)) {
    return id;
  }
  const {partyType, documentType, sourceEntity} = RETURN_KIND_RULES[kind];
  const source = await getReturnSource(context, input);
  const {partyId} = source;
  const lines = planLines(source, input.lines, businessDate);
  const reference: DocumentReference = {
    documentType,
    documentId: id,
    businessDate,
  };
  const credits = listBillCredits(input, lines);
  const refundAmount = sumBy(credits, credit => credit.amount);
  const documentNumber = await issueDocumentNumber(context, 'goodsReturn');
  await commitMutation(context, 'postReturn', [
    buildCreation('goodsReturn', {
      id,
      documentNumber,
      kind,
      sourceId,
      partyId,
      refundAmount,
      refundMethod: partyId === null ? 'payout' : input.refundMethod,
      note,
      businessDate,
      ...getAuthorFields(context),
    }),
    buildLockedUpdate(sourceEntity, source.document),
    ...lines.flatMap(line => buildLineChanges(context, kind, reference, line)),
    buildLedgerEntry(context, {
      ...reference,
      kind: 'return',
      partyType,
      partyId,
      billId: credits[0].billId,
      amount: -refundAmount,
    }),
    ...(partyId === null
      ? []
      : await buildWriteOffReductions(context, {
          partyType,
          partyId,
          credits,
          documentNumber,
        })),
  ]);
  return id;
}
