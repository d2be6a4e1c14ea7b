import {fireEventAsync, screen} from '@testing-library/react-native';
import {TSpan} from 'react-native-svg';
import {createFakePriceIndexSource} from '../../dev/fakes/priceIndexSource';
import {createFakeRestockAdvisor} from '../../dev/fakes/restockAdvisor';
import {createRemoteServices} from '../../src/api/remoteServices';
import {AppError} from '../../src/domain/errors';
import {addReceipt, setUpShop} from '../purchases/support';
import {addSale} from '../returns/support';
import {
  installApp,
  openAppAs,
  pressLabel,
  pressText,
  toggleSwitch,
} from '../support/app';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addCustomer, addProduct} from '../support/records';
import {buildPriceSeries} from './support';

/** Lin, the only customer, has paid for 900 m of twill in three orders, and 120 m are left. Poplin has never sold. */
async function createTradingShop() {
  const shop = await setUpShop(await createOwnerPhone(), {
    reorderPoint: 200_000,
  });
  await addProduct(shop.phone, {name: 'Poplin', code: '4510'});
  await addReceipt(shop, {quantity: 1020, price: 15});
  for (let index = 0; index < 3; index++) {
    await addSale(shop, {quantity: 300, paid: 6000});
  }
  return shop.phone;
}

async function openLink(phone, linkText, fakes = {}) {
  await openAppAs(
    phone,
    installApp({
      createRemoteServices: client => ({
        ...createRemoteServices(client),
        ...fakes,
      }),
    }),
  );
  await pressLabel('More');
  await pressText(linkText);
}

/** Lays the chart out, which draws it. */
async function drawChart(label) {
  const chart = await screen.findByLabelText(label);
  await fireEventAsync(chart, 'layout', {nativeEvent: {layout: {width: 300}}});
  expect(
    chart.findAll(({props}) => /NaN/.test(`${props.d} ${props.x} ${props.y}`)),
  ).toHaveLength(0);
  return {
    chart,
    axisLabels: chart.findAllByType(TSpan).map(({props}) => props.children),
  };
}

let owner;

beforeAll(async () => {
  owner = await createTradingShop();
});

describe('dashboard', () => {
  it('leads from a tapped bar to that day’s orders', async () => {
    await openAppAs(owner);
    const {chart, axisLabels} = await drawChart('Sales trend');
    expect(axisLabels.slice(0, 5)).toEqual(['0', '5k', '10k', '15k', '20k']);
    await fireEventAsync(chart, 'responderRelease', {
      nativeEvent: {locationX: 299},
    });
    await pressText(axisLabels.at(-1));
    expect(await screen.findByText(/S-A1-00003/)).toBeOnTheScreen();
  });

  it('leads from the gross profit to a product’s orders', async () => {
    await openAppAs(owner);
    await pressText('¥4,500.00');
    await screen.findAllByText('25% margin');
    await pressText('Twill 8012');
    expect(await screen.findByText(/S-A1-00001/)).toBeOnTheScreen();
  });

  it('shows a salesperson their own sales instead of the profit', async () => {
    await openAppAs(await createStaffPhone(owner, 'sales'));
    await screen.findByText('My sales');
    expect(screen.queryByText(/Gross profit|NaN/)).toBeNull();
  });

  it('shows a plant manager low stock instead of sales', async () => {
    await openAppAs(await createStaffPhone(owner, 'plant'));
    await screen.findByText('Twill 8012 · 120 m');
    expect(screen.queryByText('Net sales')).toBeNull();
  });
});

describe('ABC report', () => {
  it('has no chart in an empty shop', async () => {
    await openLink(await createOwnerPhone(), 'ABC report');
    await screen.findByText('Nothing to rank yet');
    expect(screen.queryByRole('slider')).toBeNull();
  });

  it('draws a chart with no pointerEvents value that Android rejects', async () => {
    await openLink(owner, 'ABC report');
    const {chart} = await drawChart('Share of sales, last 90 days');
    const values = chart
      .findAll(({props}) => props.pointerEvents)
      .map(({props}) => props.pointerEvents);
    expect(new Set(values)).toEqual(new Set(['none']));
  });

  it('lists a product without sales as idle', async () => {
    await openLink(owner, 'ABC report');
    await drawChart('Share of sales, last 90 days');
    await pressText('Idle');
    await screen.findByText('Poplin 4510');
    expect(screen.queryByText(/NaN|Infinity|Turns in/)).toBeNull();
  });
});

describe('customers', () => {
  it('filters by the segment that the app has scored', async () => {
    await addCustomer(owner, {name: 'Wang'});
    await openLink(owner, 'Customers');
    await screen.findByText('Wang');
    await pressText('Regular · 1');
    await screen.findByText('Lin');
    expect(screen.queryByText('Wang')).toBeNull();
  });

  it('applies the suggested rating in one tap', async () => {
    await openLink(owner, 'Customers');
    await pressText('Lin');
    await pressText('Set rating to A');
    expect(await screen.findByText('Credit rating set to A')).toBeOnTheScreen();
  });
});

describe('restock', () => {
  it('shows the server’s suggestion', async () => {
    const shop = await setUpShop(await createOwnerPhone(), {stock: 50});
    await addSale(shop);
    await openLink(shop.phone, 'Restock suggestions');
    await screen.findByText(/^Sold 50 m in 90 days, faster lately/);
    expect(screen.queryByText(/simple rule/)).toBeNull();
  });

  it('orders the formula’s quantity from the last supplier at the last price', async () => {
    const restockAdvisor = createFakeRestockAdvisor([
      new AppError('needsNetwork'),
      new AppError('needsNetwork'),
    ]);
    await openLink(await createTradingShop(), 'Restock suggestions', {
      restockAdvisor,
    });
    await screen.findByText(/need network. These use the simple rule/);
    await pressText('180 m');
    await pressText('Create purchase order');
    await screen.findByLabelText('Total ¥2,700.00');
    await screen.findByText('Shengze Weaving');
    await pressText('Place order');
    await screen.findByText(/-00001$/);
    await pressLabel('Back');
    expect(await screen.findByText('Nothing to reorder')).toBeOnTheScreen();
  });
});

describe('price index', () => {
  it('shows no price offline before the first fetch', async () => {
    await openLink(owner, 'Price index', {
      priceIndexSource: createFakePriceIndexSource([
        new AppError('needsNetwork'),
      ]),
    });
    await screen.findByText(/This needs network/);
    expect(screen.queryByText(/\/m/)).toBeNull();
  });

  it('shows the cached prices with their date offline', async () => {
    const priceIndexSource = createFakePriceIndexSource([
      {series: [buildPriceSeries()]},
      new AppError('needsNetwork'),
    ]);
    await openLink(owner, 'Price index', {priceIndexSource});
    await screen.findByText('¥10.50/m');
    await pressLabel('Back');
    await pressText('Price index');
    await screen.findByText(/These prices were saved on \d/);
    expect(
      screen.getByText('10 Mar 2025 · +5% since 3 Mar 2025'),
    ).toBeOnTheScreen();
  });

  it('draws an axis around equal prices', async () => {
    const points = ['2025-03-03', '2025-03-10'].map(date => ({
      date,
      price: 128_000,
    }));
    await openLink(owner, 'Price index', {
      priceIndexSource: createFakePriceIndexSource([
        {series: [buildPriceSeries({points})]},
      ]),
    });
    expect((await drawChart('Price trend of Twill')).axisLabels).toEqual([
      '10',
      '15',
      '3 Mar',
      '10 Mar',
    ]);
  });

  it('lets the owner opt in', async () => {
    await openLink(owner, 'Price index');
    await toggleSwitch('Add my selling prices to the index', true);
    expect(
      await screen.findByRole('switch', {checked: true}),
    ).toBeOnTheScreen();
  });
});
