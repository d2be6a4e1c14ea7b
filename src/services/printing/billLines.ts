import {
  type PostedLine,
  groupBilledLines,
  mergeLines,
} from '../../domain/billedGroups';
import type {Quantity} from '../../domain/numbers';
import {FULL_BILLING_BASIS_POINTS} from '../../domain/salesOrder';
import {sumBy} from '../../utils/collections';
import {formatDecimal} from '../../utils/decimal';
import {PERCENT_SCALE} from '../../utils/scales';
import {joinParts} from '../../utils/text';
import type {OrderLine} from '../sales/orderDetails.service';
import {type PrintedField, type PrintedLine, listFields} from './documentModel';
import {type PrintContext, buildGoodsLine} from './documentParts';

/** The values sum to the billed quantity. */
function listDeductions(
  {t, formatter}: PrintContext,
  line: PostedLine,
): PrintedField[] {
  const {
    unit,
    quantity,
    billedQuantity,
    rollCount,
    rollDeduction,
    billingBasisPoints,
    billingAdjustment,
  } = line;
  const formatChange = (change: Quantity): string =>
    (change > 0 ? '+' : '') + formatter.formatQuantity(change, unit);
  const rollChange = -rollCount * rollDeduction;
  const changes = listFields(
    rollChange !== 0 && {
      label: t('documents.deductions.perRoll', {
        rollCount,
        quantity: formatter.formatQuantity(rollDeduction),
      }),
      value: formatChange(rollChange),
    },
    billingBasisPoints !== FULL_BILLING_BASIS_POINTS && {
      label: t('documents.deductions.percent', {
        percent: formatDecimal(billingBasisPoints, PERCENT_SCALE),
      }),
      value: formatChange(
        billedQuantity - billingAdjustment - rollChange - quantity,
      ),
    },
    billingAdjustment !== 0 && {
      label: t('documents.deductions.adjustment'),
      value: formatChange(billingAdjustment),
    },
  );
  return listFields(
    changes.length > 0 && {
      label: t('documents.deductions.delivered'),
      value: formatter.formatQuantity(quantity, unit),
    },
    ...changes,
  );
}

function buildBillLine(context: PrintContext, parts: OrderLine[]): PrintedLine {
  const {t, formatter, hasPrices} = context;
  const line = mergeLines(parts);
  const isEveryRollListed =
    sumBy(parts, part => part.rolls.length) === line.rollCount;
  // A typed roll count takes precedence over the rolls that the stock allocation chose.
  const goods = parts.map(part =>
    isEveryRollListed || part.rolls.length === part.rollCount
      ? {...part, rollCount: part.rolls.length}
      : {...part, rolls: []},
  );
  const goodsLine = buildGoodsLine(context, goods);
  return {
    ...goodsLine,
    title: joinParts(goodsLine.title, line.isSample && t('sales.sample')),
    ...(hasPrices && {
      deductions: listDeductions(context, line),
      quantity: formatter.formatQuantity(line.billedQuantity, line.unit),
      unitPrice: formatter.formatUnitPrice(line.unitPrice),
      amount: formatter.formatAmount(line.amount),
    }),
  };
}

export function buildBillLines(
  context: PrintContext,
  lines: OrderLine[],
): PrintedLine[] {
  return groupBilledLines(lines).map(parts => buildBillLine(context, parts));
}
