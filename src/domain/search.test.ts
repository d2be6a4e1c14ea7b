import {createSalesShop} from '../../__tests__/sales/salesShop';
import {addCustomer, addProduct} from '../../__tests__/support/records';
import {listCustomers} from '../services/parties/customerList.service';
import {listProducts} from '../services/products/product.service';

let workspace;

beforeAll(async () => {
  ({workspace} = await createSalesShop({
    product: {
      name: '春亚纺',
      code: 'CY-190T',
      colours: ['藏青'],
      openingStock: [{colour: '藏青', batchNumber: 'K2307', quantity: 1000}],
    },
    customer: {name: '阿芳制衣', phone: '138 0013 8006'},
  }));
  await addProduct(workspace);
  await addCustomer(workspace);
});

async function searchNames(query, search) {
  const items = await workspace.runQuery(query, {
    search,
    archived: false,
    limit: 10,
    offset: 0,
  });
  return items.map(item => (item.product ?? item).name);
}

it.each([
  '亚纺',
  '190t',
  'ＣＹ１９０',
  '藏青',
  'zq',
  'zangqing',
  'chunya',
  'CYF',
  '230',
  'cyf zq',
])('finds 春亚纺 by %s', async search => {
  expect(await searchNames(listProducts, search)).toEqual(['春亚纺']);
});

it.each(['制衣', 'afzy', 'fang', '8006', '0013-8006', '１３８００１３'])(
  'finds 阿芳制衣 by %s',
  async search => {
    expect(await searchNames(listCustomers, search)).toEqual(['阿芳制衣']);
  },
);

it.each(['%', '_', "'", 'zq twill'])('finds no product by %s', async search => {
  expect(await searchNames(listProducts, search)).toEqual([]);
});
