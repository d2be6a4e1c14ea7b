import {and, eq, ne, sql} from 'drizzle-orm';
import {v7 as createId} from 'uuid';
import {buildCreation, buildUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import type {NewRecord} from '../../database/entities';
import {matchesSearch} from '../../database/expressions';
import {getRecord} from '../../database/records';
import {type Product, productTable} from '../../database/schema/catalogue';
import {batchTable} from '../../database/schema/stock';
import {AppError} from '../../domain/errors';
import type {ProductStock} from '../../domain/stockAllocation';
import {
  type CommandContext,
  type Page,
  type QueryContext,
  requirePermission,
} from '../context';
import {buildRecentFirstOrder} from '../recentChoices.service';
import {
  type OpeningStock,
  addOpeningStock,
} from '../stock/openingStock.service';
import {attachStock} from '../stock/stockLevels.service';

export type ProductFields = Omit<NewRecord<'product'>, 'id'>;

export interface ProductFilter {
  search: string;
  archived?: boolean;
  isRecentFirst?: boolean;
}

export interface ProductDetails {
  product: Product;
  /** Stock is counted in the product's unit, so the unit is fixed once the product has a batch. */
  isUnitLocked: boolean;
}

export async function listProducts(
  context: QueryContext,
  {
    search,
    archived = false,
    isRecentFirst,
    limit,
    offset,
  }: ProductFilter & Page,
): Promise<ProductStock<Product>[]> {
  const recentFirstOrder = isRecentFirst
    ? await buildRecentFirstOrder(context, 'product')
    : [];
  const products = await context.db
    .select()
    .from(productTable)
    .where(
      and(
        eq(productTable.archived, archived),
        matchesSearch('product', productTable.id, search),
      ),
    )
    .orderBy(...recentFirstOrder, productTable.name)
    .limit(limit)
    .offset(offset);
  return attachStock(context, products);
}

export async function listProductCategories({
  db,
}: QueryContext): Promise<string[]> {
  const rows = await db
    .selectDistinct({category: productTable.category})
    .from(productTable)
    .where(and(ne(productTable.category, ''), eq(productTable.archived, false)))
    .orderBy(productTable.category);
  return rows.map(row => row.category);
}

export async function getProductDetails(
  context: QueryContext,
  productId: string,
): Promise<ProductDetails> {
  const product = await getRecord(context, 'product', productId);
  const batchCount = await context.db.$count(
    batchTable,
    eq(batchTable.productId, productId),
  );
  return {product, isUnitLocked: batchCount > 0};
}

async function validateProductFields(
  {db}: QueryContext,
  productId: string,
  fields: Partial<ProductFields>,
): Promise<void> {
  const blankField = (['name', 'code'] as const).find(
    field => fields[field]?.trim() === '',
  );
  if (blankField) {
    throw new AppError('required', {field: blankField});
  }
  if (fields.code !== undefined) {
    const duplicate = await db
      .select({name: productTable.name})
      .from(productTable)
      .where(
        and(
          sql`${productTable.code} = ${fields.code} collate nocase`,
          ne(productTable.id, productId),
        ),
      )
      .get();
    if (duplicate) {
      throw new AppError('productCodeTaken', {
        field: 'code',
        product: duplicate.name,
      });
    }
  }
}

/** Returns the new product's id. */
export async function createProduct(
  context: CommandContext,
  {
    openingStock = [],
    ...fields
  }: ProductFields & {openingStock?: OpeningStock[]},
): Promise<string> {
  requirePermission(context, 'manageProducts');
  const id = createId();
  await validateProductFields(context, id, fields);
  await commitMutation(context, 'createProduct', [
    buildCreation('product', {id, ...fields}),
  ]);
  for (const stock of openingStock) {
    await addOpeningStock(context, {...stock, productId: id});
  }
  return id;
}

export async function updateProduct(
  context: CommandContext,
  {id, ...fields}: Partial<ProductFields> & {id: string},
): Promise<void> {
  requirePermission(context, 'manageProducts');
  const {product, isUnitLocked} = await getProductDetails(context, id);
  if (isUnitLocked && fields.unit && fields.unit !== product.unit) {
    throw new AppError('productUnitLocked', {field: 'unit'});
  }
  const change = buildUpdate('product', product, fields);
  await validateProductFields(context, id, change.fields);
  await commitMutation(context, 'updateProduct', [change]);
}
