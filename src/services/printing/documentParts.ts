import type {TFunction} from 'i18next';
import type {Unit} from '../../domain/enums';
import type {Money, Quantity} from '../../domain/numbers';
import type {LineRoll} from '../../domain/rolls';
import {sumQuantities} from '../../domain/stockAllocation';
import {formatAmountInWords} from '../../i18n/amountInWords';
import type {Formatter} from '../../i18n/formatter';
import {groupBy, sumBy} from '../../utils/collections';
import {formatDecimal} from '../../utils/decimal';
import {QUANTITY_SCALE} from '../../utils/scales';
import {getProductTitle, joinParts} from '../../utils/text';
import type {QueryContext} from '../context';
import {
  type PrintedBatch,
  type PrintedDocument,
  type PrintedField,
  type PrintedLine,
  listFields,
} from './documentModel';

export interface PrintContext extends QueryContext {
  t: TFunction;
  formatter: Formatter;
  /** False omits every price, amount and balance. */
  hasPrices: boolean;
}

export type DocumentContent = Omit<PrintedDocument, 'columnTitles'>;

/** The goods from one batch, on any document. */
export interface Goods {
  product: {name: string; code: string};
  colour: string;
  batchNumber?: string;
  unit: Unit;
  quantity: Quantity;
  rolls?: LineRoll[];
  /** Defaults to the length of `rolls`. */
  rollCount?: number;
}

function formatRollCount({t}: PrintContext, goods: Goods[]): string {
  const count = sumBy(
    goods,
    ({rolls = [], rollCount = rolls.length}) => rollCount,
  );
  return count > 0 ? t('lines.rollCount', {count}) : '';
}

/** Gives every roll the same number of decimals, so that the grid's columns align. */
function formatRolls(rolls: LineRoll[]): string[] {
  const minFractionDigits = Math.max(
    0,
    ...rolls.map(
      ({quantity}) =>
        formatDecimal(quantity, QUANTITY_SCALE).split('.').at(1)?.length ?? 0,
    ),
  );
  return rolls.map(({quantity}) =>
    formatDecimal(quantity, QUANTITY_SCALE, {minFractionDigits}),
  );
}

function buildBatch(context: PrintContext, goods: Goods[]): PrintedBatch {
  const {t, formatter} = context;
  const [{batchNumber, unit}] = goods;
  return {
    caption: joinParts(
      batchNumber && t('lines.numberedBatch', {number: batchNumber}),
      formatRollCount(context, goods),
    ),
    quantity: formatter.formatQuantity(sumQuantities(goods), unit),
    rolls: formatRolls(goods.flatMap(({rolls = []}) => rolls)),
  };
}

/** Returns the unpriced line of `goods`, which share a product, a colour and a unit. */
export function buildGoodsLine(
  context: PrintContext,
  goods: Goods[],
): PrintedLine {
  const [{product, colour, unit}] = goods;
  // Goods without a roll list stay apart, so that each grid sums to the quantity above it.
  const goodsByBatch = groupBy(goods, ({batchNumber, rolls = []}) =>
    JSON.stringify([batchNumber, rolls.length > 0]),
  );
  const batches = [...goodsByBatch.values()].map(batchGoods =>
    buildBatch(context, batchGoods),
  );
  return {
    title: joinParts(getProductTitle(product), colour),
    batches: batches.some(batch => batch.caption !== '') ? batches : [],
    deductions: [],
    quantity: context.formatter.formatQuantity(sumQuantities(goods), unit),
  };
}

/** The roll count, and the physical quantity in each unit. */
export function buildGoodsTotal(
  context: PrintContext,
  goods: Goods[],
): PrintedField {
  const quantities = [...groupBy(goods, ({unit}) => unit)].map(
    ([unit, unitGoods]) =>
      context.formatter.formatQuantity(sumQuantities(unitGoods), unit),
  );
  return {
    label: context.t('documents.goodsTotal'),
    value: joinParts(formatRollCount(context, goods), ...quantities),
  };
}

export function buildAmountTotal(
  {t, formatter, shop, hasPrices}: PrintContext,
  amount: Money,
): PrintedField | false {
  return (
    hasPrices && {
      label: t('documents.total', {currency: shop.currency}),
      value: formatter.formatAmount(amount),
      isEmphasized: true,
    }
  );
}

export function buildAmountInWords(
  {t, formatter, shop, hasPrices}: PrintContext,
  amount: Money,
): PrintedField | false {
  return (
    hasPrices && {
      label: t('documents.amountInWords'),
      value: formatAmountInWords(amount, shop.currency, formatter.language),
    }
  );
}

export function buildDateField(
  {formatter}: PrintContext,
  label: string,
  date: string | null,
): PrintedField | false {
  return date !== null && {label, value: formatter.formatFullDate(date)};
}

export function listPartyFields(
  {t}: PrintContext,
  label: string,
  {
    name,
    phone = '',
    address = '',
  }: {name: string; phone?: string; address?: string},
): PrintedField[] {
  return listFields(
    {label, value: name, isEmphasized: true},
    {label: t('common.phone'), value: phone},
    {label: t('common.address'), value: address},
  );
}
