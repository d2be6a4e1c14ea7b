import {type Product, productTable} from '../../database/schema/catalogue';
import {groupBy, removeDuplicates} from '../../utils/collections';
import type {QueryContext} from '../context';
import {
  type RowPlan,
  buildExclusiveCreation,
  buildKey,
  deriveRecordId,
} from './importPlan';
import {type ProductValues, createStockPlanner} from './planStock';

type ProductFields = Omit<Product, 'version' | 'photoKey' | 'archived'>;

/** The server's limit for one product. */
const MAX_COLOUR_COUNT = 500;

/** Each field takes the first value that `rows` give it, and `colours` takes them all. */
function mergeProductRows(id: string, rows: ProductValues[]): ProductFields {
  const findValue = <Field extends keyof ProductValues>(
    field: Field,
  ): ProductValues[Field] =>
    (rows.find(row => row[field] !== null && row[field] !== '') ?? rows[0])[
      field
    ];
  return {
    id,
    code: findValue('code'),
    name: findValue('name'),
    unit: findValue('unit'),
    category: findValue('category'),
    composition: findValue('composition'),
    widthCm: findValue('widthCm'),
    gsm: findValue('gsm'),
    yarnCount: findValue('yarnCount'),
    density: findValue('density'),
    barcode: findValue('barcode'),
    listPrice: findValue('listPrice'),
    cost: findValue('cost'),
    reorderPoint: findValue('reorderPoint'),
    colours: removeDuplicates(rows.flatMap(row => row.colours)),
  };
}

/** Returns the function that plans each of `rows`, in order. An existing product is never changed, but can gain a batch. */
export async function createProductPlanner(
  context: QueryContext,
  rows: ProductValues[],
): Promise<(values: ProductValues) => RowPlan> {
  const products = await context.db.select().from(productTable);
  const productsById = new Map(products.map(product => [product.id, product]));
  const productsByCode = new Map<string, ProductFields>(
    products.map(product => [buildKey(product.code), product]),
  );
  const rowsByCode = groupBy(rows, row => buildKey(row.code));
  const plannedIds = new Set<string>();
  const planStock = await createStockPlanner(context);

  /** The derived id also finds an imported product whose code was edited. */
  function resolveProduct(code: string): ProductFields {
    const knownProduct = productsByCode.get(code);
    if (knownProduct) {
      return knownProduct;
    }
    const id = deriveRecordId(context.shop.id, 'product', code);
    const product =
      productsById.get(id) ?? mergeProductRows(id, rowsByCode.get(code) ?? []);
    productsByCode.set(code, product);
    return product;
  }

  return values => {
    const product = resolveProduct(buildKey(values.code));
    const hasStock = values.openingStock > 0;
    if (productsById.has(product.id)) {
      return hasStock
        ? planStock(values, product)
        : {status: 'existing', existingName: product.name};
    }
    if (product.colours.length > MAX_COLOUR_COUNT) {
      return {
        status: 'invalid',
        code: 'tooManyColours',
        field: 'colour',
        value: String(MAX_COLOUR_COUNT),
      };
    }
    const stockPlan: RowPlan = hasStock
      ? planStock(values, product)
      : {status: 'ready', buildChanges: () => []};
    if (stockPlan.status !== 'ready' || plannedIds.has(product.id)) {
      return stockPlan;
    }
    plannedIds.add(product.id);
    return {
      status: 'ready',
      buildChanges: commandContext => [
        buildExclusiveCreation('product', product),
        ...stockPlan.buildChanges(commandContext),
      ],
    };
  };
}
