import {type SQL, and, eq, inArray, sql} from 'drizzle-orm';
import {findRecord, getRecord} from '../../database/records';
import {rollStockTable} from '../../database/schema/caches';
import {type Product, productTable} from '../../database/schema/catalogue';
import type {Batch} from '../../database/schema/stock';
import {AppError} from '../../domain/errors';
import {parseLabelCode} from '../../domain/labelCode';
import type {RollStock} from '../../domain/stockLine';
import {getProductTitle} from '../../utils/text';
import type {QueryContext} from '../context';

/** A roll label sets all three fields, a batch label two, and a barcode only `product`. */
export interface ScannedGoods {
  product: Product;
  batch?: Batch;
  roll?: RollStock;
}

async function resolveBatch(
  context: QueryContext,
  batchId: string,
): Promise<ScannedGoods> {
  const batch = await findRecord(context, 'batch', batchId);
  if (!batch) {
    throw new AppError('unknownLabel');
  }
  return {product: await getRecord(context, 'product', batch.productId), batch};
}

async function resolveRoll(
  context: QueryContext,
  rollId: string,
): Promise<ScannedGoods> {
  const roll = await findRecord(context, 'roll', rollId);
  if (!roll) {
    throw new AppError('unknownLabel');
  }
  const goods = await resolveBatch(context, roll.batchId);
  const stock = await context.db
    .select()
    .from(rollStockTable)
    .where(eq(rollStockTable.rollId, rollId))
    .get();
  if (!stock || stock.quantity <= 0) {
    throw new AppError('scannedRollNotInStock', {
      product: getProductTitle(goods.product),
      number: roll.rollNumber,
    });
  }
  return {...goods, roll: {...roll, quantity: stock.quantity}};
}

async function findProduct(
  {db}: QueryContext,
  condition: SQL,
): Promise<Product | undefined> {
  const products = await db
    .select()
    .from(productTable)
    .where(and(condition, eq(productTable.archived, false)))
    .limit(2);
  if (products.length > 1) {
    const [first, second] = products.map(getProductTitle);
    throw new AppError('ambiguousBarcode', {first, second});
  }
  return products.at(0);
}

/** iOS reports a 12-digit UPC-A barcode as EAN-13, with a leading zero. */
function listBarcodeForms(code: string): string[] {
  const digits = /^0?(\d{12})$/.exec(code)?.[1];
  return digits ? [digits, `0${digits}`] : [code];
}

async function resolveProduct(
  context: QueryContext,
  code: string,
): Promise<ScannedGoods> {
  const product =
    code !== '' &&
    ((await findProduct(
      context,
      inArray(productTable.barcode, listBarcodeForms(code)),
    )) ??
      (await findProduct(
        context,
        sql`${productTable.code} = ${code} collate nocase`,
      )));
  if (!product) {
    throw new AppError('unknownBarcode');
  }
  return {product};
}

/** Resolves a roll label, a batch label, a product's barcode or its code. Throws for a roll that is not in stock. */
export function resolveScan(
  context: QueryContext,
  scannedText: string,
): Promise<ScannedGoods> {
  const code = scannedText.trim();
  const label = parseLabelCode(code);
  if (!label) {
    return resolveProduct(context, code);
  }
  return label.entity === 'roll'
    ? resolveRoll(context, label.id)
    : resolveBatch(context, label.id);
}
