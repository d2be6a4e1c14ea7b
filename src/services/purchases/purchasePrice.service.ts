import {and, desc, eq} from 'drizzle-orm';
import type {Product} from '../../database/schema/catalogue';
import {
  goodsReceiptTable,
  receiptLineTable,
} from '../../database/schema/purchases';
import type {BusinessDate} from '../../domain/dates';
import type {Unit} from '../../domain/enums';
import type {UnitPrice} from '../../domain/numbers';
import type {ProductStock} from '../../domain/stockAllocation';
import {convertUnitPrice} from '../../domain/units';
import type {QueryContext} from '../context';
import {listProductStocks} from '../stock/stockLevels.service';
import {currentUnitPriceExpression} from './receiptLines';

interface LastPurchase {
  unit: Unit;
  unitPrice: UnitPrice;
  businessDate: BusinessDate;
}

export interface PurchasableProduct extends ProductStock<Product> {
  lastPurchase: LastPurchase | null;
}

/** Finds the product's latest unvoided receipt line from `supplierId`, or else from anyone, at its corrected price. */
async function findLastPurchase(
  {db}: QueryContext,
  productId: string,
  supplierId: string,
): Promise<LastPurchase | null> {
  const [lastPurchase = null] = await db
    .select({
      unit: receiptLineTable.unit,
      unitPrice: currentUnitPriceExpression,
      businessDate: goodsReceiptTable.businessDate,
    })
    .from(receiptLineTable)
    .innerJoin(
      goodsReceiptTable,
      eq(goodsReceiptTable.id, receiptLineTable.receiptId),
    )
    .where(
      and(
        eq(receiptLineTable.productId, productId),
        eq(goodsReceiptTable.state, 'confirmed'),
      ),
    )
    .orderBy(
      desc(eq(goodsReceiptTable.supplierId, supplierId)),
      desc(goodsReceiptTable.businessDate),
      desc(goodsReceiptTable.createdAt),
      desc(receiptLineTable.lineNumber),
    )
    .limit(1);
  return lastPurchase;
}

export async function listPurchasableProducts(
  context: QueryContext,
  {supplierId, productIds}: {supplierId: string; productIds: string[]},
): Promise<PurchasableProduct[]> {
  const products: PurchasableProduct[] = [];
  for (const stock of await listProductStocks(context, productIds)) {
    products.push({
      ...stock,
      lastPurchase: await findLastPurchase(
        context,
        stock.product.id,
        supplierId,
      ),
    });
  }
  return products;
}

/** Returns the last price paid, else the product's default cost, per `unit`. */
export function suggestPurchasePrice(
  {product, lastPurchase}: PurchasableProduct,
  unit: Unit,
): UnitPrice | null {
  return (
    (lastPurchase &&
      convertUnitPrice(
        lastPurchase.unitPrice,
        lastPurchase.unit,
        unit,
        product,
      )) ??
    (product.cost === null
      ? null
      : convertUnitPrice(product.cost, product.unit, unit, product))
  );
}
