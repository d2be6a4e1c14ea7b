import type {Product} from '../../src/database/schema/catalogue';
import type {BusinessDate} from '../../src/domain/dates';
import {
  type CustomerFields,
  createCustomer,
} from '../../src/services/parties/customer.service';
import {
  type SupplierFields,
  createSupplier,
} from '../../src/services/parties/supplier.service';
import {createPickedProduct} from '../../src/services/pickers.service';
import type {ProductFields} from '../../src/services/products/product.service';
import {addOpeningStock} from '../../src/services/stock/openingStock.service';
import type {HeadlessPhone} from '../headlessPhone';
import {buildRollList, toMoney, toQuantity, toUnitPrice} from '../inputs';
import {createRandom} from '../random';

const PRODUCTS = {
  twill: {
    name: 'Twill',
    code: '8012',
    category: 'Woven',
    unit: 'm',
    composition: 'T/C 65/35',
    widthCm: 150,
    gsm: 200,
    listPrice: toUnitPrice(13.5),
    cost: toUnitPrice(9.5),
    colours: ['32# Navy', '11# Khaki', '09# Black'],
  },
  terry: {
    name: 'French terry',
    code: '2602',
    category: 'Knit',
    unit: 'kg',
    composition: 'CVC 60/40',
    widthCm: 183,
    gsm: 260,
    listPrice: toUnitPrice(38),
    cost: toUnitPrice(29),
    colours: ['Grey', 'Black'],
  },
  poplin: {
    name: 'Poplin',
    code: '4510',
    category: 'Woven',
    unit: 'm',
    composition: '100% cotton',
    widthCm: 147,
    gsm: 110,
    listPrice: toUnitPrice(8.5),
    cost: toUnitPrice(6.2),
    colours: ['01# White', '15# Sky'],
    reorderPoint: toQuantity(3000),
  },
  jersey: {
    name: 'Jersey',
    code: '3218',
    category: 'Knit',
    unit: 'kg',
    composition: '95% cotton 5% spandex',
    widthCm: 185,
    gsm: 180,
    listPrice: toUnitPrice(32),
    cost: toUnitPrice(24.5),
    colours: ['Black', 'White'],
    reorderPoint: toQuantity(1000),
  },
  pongee: {
    name: '春亚纺',
    code: '190T',
    category: 'Lining',
    unit: 'm',
    composition: '100% 涤纶',
    widthCm: 150,
    gsm: 65,
    listPrice: toUnitPrice(4.25),
    cost: toUnitPrice(3.1),
    colours: ['藏青', '黑色'],
  },
  satin: {
    name: 'Satin',
    code: '7730',
    category: 'Woven',
    unit: 'm',
    composition: '97% polyester 3% spandex',
    widthCm: 148,
    gsm: 95,
    listPrice: toUnitPrice(15),
    cost: toUnitPrice(10.8),
    colours: ['Red'],
  },
  button: {
    name: 'Resin button',
    code: '18L',
    category: 'Trims',
    unit: 'pcs',
    listPrice: toUnitPrice(0.035),
    cost: toUnitPrice(0.018),
    colours: ['Black', 'Ivory'],
    barcode: '6901234567892',
  },
  corduroy: {
    name: 'Stretch corduroy, 21 wale, enzyme washed',
    code: '5521',
    category: 'Woven',
    unit: 'm',
    composition: '98% cotton 2% spandex',
    widthCm: 145,
    gsm: 290,
    listPrice: toUnitPrice(24),
    cost: toUnitPrice(18),
    colours: ['Coffee'],
  },
  greige: {
    name: 'Greige twill',
    code: 'G8012',
    category: 'Greige',
    unit: 'm',
    composition: 'T/C 65/35',
    widthCm: 160,
    gsm: 190,
    cost: toUnitPrice(6),
    colours: ['Greige'],
  },
} satisfies Record<string, ProductFields>;

const CUSTOMERS = {
  hongda: {
    name: 'Hongda Garments',
    phone: '138 0013 8001',
    creditRating: 'A',
    creditLimit: toMoney(80_000),
    dueBasis: 'monthEnd',
  },
  lin: {
    name: 'Lin',
    phone: '138 0013 8002',
    creditRating: 'A',
    creditLimit: toMoney(50_000),
  },
  wang: {name: 'Wang', phone: '138 0013 8003', dueDays: 15},
  chen: {name: '陈总', phone: '138 0013 8004'},
  everbright: {
    name: 'Everbright School Uniform and Workwear Co.',
    phone: '138 0013 8005',
    creditRating: 'C',
    creditLimit: toMoney(30_000),
  },
  fang: {name: '阿芳制衣', phone: '138 0013 8006', dueDays: 7},
  zhao: {name: 'Zhao Trading', phone: '138 0013 8007', creditRating: 'D'},
} satisfies Record<string, CustomerFields>;

const SUPPLIERS = {
  weaver: {name: 'Shengze Weaving', phone: '139 0013 9001'},
  knitter: {name: '张槎针织', phone: '139 0013 9002', leadTimeDays: 10},
  dyer: {name: 'Binhai Dye Works', phone: '139 0013 9003', isProcessor: true},
} satisfies Record<string, SupplierFields>;

const ROLLS_PER_BATCH = 24;

export interface Catalogue {
  products: Record<keyof typeof PRODUCTS, Product>;
  customerIds: Record<keyof typeof CUSTOMERS, string>;
  supplierIds: Record<keyof typeof SUPPLIERS, string>;
}

async function createEach<Key extends string, Fields, Result>(
  fieldsByKey: Record<Key, Fields>,
  createRecord: (fields: Fields) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const entries = Object.entries<Fields>(fieldsByKey).map(
    async ([key, fields]) => [key, await createRecord(fields)],
  );
  return Object.fromEntries(await Promise.all(entries));
}

/** Creates the parties, and the products with one batch of opening stock per colour. */
export async function seedCatalogue(
  owner: HeadlessPhone,
  businessDate: BusinessDate,
): Promise<Catalogue> {
  const random = createRandom(8012);
  const products = await createEach(PRODUCTS, (fields: ProductFields) =>
    owner.runCommand(createPickedProduct, fields),
  );
  let batchCount = 0;
  for (const {id: productId, unit, colours} of Object.values(products)) {
    for (const colour of colours) {
      const lengths = Array.from(
        {length: ROLLS_PER_BATCH},
        () =>
          (unit === 'kg'
            ? random.nextInteger(240, 265)
            : random.nextInteger(965, 1040)) / 10,
      );
      const stock =
        unit === 'pcs'
          ? {quantity: toQuantity(72_000)}
          : {batchNumber: `K${++batchCount}`, ...buildRollList(lengths)};
      await owner.runCommand(addOpeningStock, {
        productId,
        colour,
        businessDate,
        ...stock,
      });
    }
  }
  return {
    products,
    customerIds: await createEach(CUSTOMERS, (fields: CustomerFields) =>
      owner.runCommand(createCustomer, fields),
    ),
    supplierIds: await createEach(SUPPLIERS, (fields: SupplierFields) =>
      owner.runCommand(createSupplier, fields),
    ),
  };
}
