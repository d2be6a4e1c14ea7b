import {and, desc, eq, sql} from 'drizzle-orm';
import {lastPurchaseTable} from '../../database/schema/analysisCaches';
import {productTable} from '../../database/schema/catalogue';
import {receiptLineTable} from '../../database/schema/purchases';
import type {BusinessDate} from '../../domain/dates';
import type {Unit} from '../../domain/enums';
import type {UnitPrice} from '../../domain/numbers';
import {convertUnitPrice} from '../../domain/units';
import {getProductTitle} from '../../utils/text';
import {type QueryContext, requirePermission} from '../context';
import {currentUnitPriceExpression} from '../purchases/receiptLines';

export interface OwnPrice {
  productId: string;
  productTitle: string;
  receiptId: string;
  businessDate: BusinessDate;
  /** The price as it was paid, per `unit`. */
  unitPrice: UnitPrice;
  unit: Unit;
  /** The same price per the series' unit. Null when that is `unit`, or when the units do not convert. */
  convertedPrice: UnitPrice | null;
}

const MAX_PRODUCT_COUNT = 3;

/** Lists the last purchase price of the most recently bought products that are in `category` or named after it. */
export async function listOwnPrices(
  context: QueryContext,
  {category, unit}: {category: string; unit: Unit},
): Promise<OwnPrice[]> {
  requirePermission(context, 'viewCost');
  const rows = await context.db
    .select({
      product: productTable,
      receiptId: receiptLineTable.receiptId,
      businessDate: lastPurchaseTable.businessDate,
      unitPrice: currentUnitPriceExpression,
      unit: receiptLineTable.unit,
    })
    .from(productTable)
    .crossJoin(lastPurchaseTable)
    .crossJoin(receiptLineTable)
    .where(
      and(
        sql`(lower(${productTable.category}) = lower(${category}) or instr(lower(${productTable.name}), lower(${category})) > 0)`,
        eq(lastPurchaseTable.productId, productTable.id),
        eq(receiptLineTable.id, lastPurchaseTable.receiptLineId),
      ),
    )
    .orderBy(desc(lastPurchaseTable.businessDate), productTable.name)
    .limit(MAX_PRODUCT_COUNT);
  return rows.map(({product, ...purchase}) => ({
    ...purchase,
    productId: product.id,
    productTitle: getProductTitle(product),
    convertedPrice:
      purchase.unit === unit
        ? null
        : convertUnitPrice(purchase.unitPrice, purchase.unit, unit, product),
  }));
}
