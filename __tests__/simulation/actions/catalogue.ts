import {buildRollList, toQuantity} from '../../../dev/inputs';
import {
  createCustomer,
  updateCustomer,
} from '../../../src/services/parties/customer.service';
import {createSupplier} from '../../../src/services/parties/supplier.service';
import {
  createProduct,
  updateProduct,
} from '../../../src/services/products/product.service';
import {updateShop} from '../../../src/services/shop/shop.service';
import {addOpeningStock} from '../../../src/services/stock/openingStock.service';
import {pickBusinessDate, pickRecord} from '../pickRecord';

const COLOURS = ['Navy', 'White'];

const pickUnitPrice = random => random.nextInteger(300, 4000) * 100;
const pickCode = random => String(random.nextInteger(1000, 999_999));

function pickOpeningStock(random, unit) {
  const rollLengths = Array.from(
    {length: random.nextInteger(2, 5)},
    () => random.nextInteger(400, 1200) / 10,
  );
  return {
    colour: random.pickItem(COLOURS),
    batchNumber: `G${random.nextInteger(1, 99)}`,
    ...(unit !== 'pcs' && random.nextFraction() < 0.5
      ? buildRollList(rollLengths)
      : {quantity: toQuantity(random.nextInteger(100, 900))}),
  };
}

function addRandomProduct(phone, random) {
  const code = pickCode(random);
  const unit = random.pickItem(['m', 'm', 'yd', 'kg', 'pcs']);
  return phone.runCommand(createProduct, {
    code,
    name: `Twill ${code}`,
    unit,
    colours: COLOURS,
    widthCm: 150,
    gsm: 200,
    listPrice: pickUnitPrice(random),
    cost: pickUnitPrice(random),
    openingStock: [pickOpeningStock(random, unit)],
  });
}

function addRandomCustomer(phone, random) {
  return phone.runCommand(createCustomer, {
    name: `Customer ${pickCode(random)}`,
  });
}

/** Creates the products, customers and suppliers that most actions need. */
export async function seedCatalogue(phone, random) {
  for (let index = 0; index < 3; index++) {
    await addRandomProduct(phone, random);
    await addRandomCustomer(phone, random);
    await phone.runCommand(createSupplier, {
      name: `Supplier ${index}`,
      isProcessor: index > 0,
    });
  }
}

export const catalogueActions = [
  {name: 'createProduct', roles: ['owner'], run: addRandomProduct},
  {name: 'createCustomer', roles: ['owner', 'sales'], run: addRandomCustomer},
  {
    name: 'updateProduct',
    roles: ['owner'],
    async run(phone, random) {
      const product = await pickRecord(phone, random, 'product');
      const fields = random.pickItem([
        {listPrice: pickUnitPrice(random)},
        {cost: pickUnitPrice(random)},
        {name: `Poplin ${pickCode(random)}`},
        {archived: random.nextFraction() < 0.3},
      ]);
      if (product) {
        await phone.runCommand(updateProduct, {id: product.id, ...fields});
      }
    },
  },
  {
    name: 'addOpeningStock',
    roles: ['owner'],
    async run(phone, random) {
      const product = await pickRecord(phone, random, 'product');
      if (product) {
        await phone.runCommand(addOpeningStock, {
          ...pickOpeningStock(random, product.unit),
          productId: product.id,
          unitCost: pickUnitPrice(random),
          businessDate: await pickBusinessDate(phone, random),
        });
      }
    },
  },
  {
    name: 'updateCustomer',
    roles: ['owner', 'sales'],
    async run(phone, random) {
      const customer = await pickRecord(phone, random, 'customer');
      const fields = random.pickItem([
        {phone: pickCode(random)},
        {dueDays: random.nextInteger(0, 60)},
      ]);
      if (customer) {
        await phone.runCommand(updateCustomer, {id: customer.id, ...fields});
      }
    },
  },
  {
    name: 'updateShop',
    roles: ['owner'],
    run: (phone, random) =>
      phone.runCommand(updateShop, {
        allowNegativeStock: random.nextFraction() < 0.5,
      }),
  },
];
