import {buildRollList} from '../../dev/inputs';
import {LANGUAGES} from '../../src/i18n/messages';
import {formatCsv} from '../../src/services/exports/csv';
import {
  EXPORT_KINDS,
  FILE_FORMATS,
} from '../../src/services/exports/exportKinds';
import {setOpeningBalance} from '../../src/services/finance/openingBalance.service';
import {createSupplier} from '../../src/services/parties/supplier.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {startStocktake} from '../../src/services/stocktakes/stocktake.service';
import {addReceipt, setUpShop} from '../purchases/support';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addCustomer, addOrder, addProduct} from '../support/records';
import {
  buildFile,
  exportRecords,
  exportSheets,
  importFile,
  listSheetRecords,
} from './support';

const NAVY_ROLLS = {colour: 'Navy', ...buildRollList([60, 40.5])};

let owner;
beforeEach(async () => {
  owner = await createOwnerPhone();
});

async function addSale(fields = {}) {
  return addOrder(owner, {
    productId: await addProduct(owner),
    customerId: await addCustomer(owner),
    ...fields,
  });
}

/** Returns the headers of each export that `phone` is not refused. */
async function getPermittedHeaders(phone) {
  const results = await Promise.allSettled(
    EXPORT_KINDS.map(kind => exportSheets(phone, kind)),
  );
  return Object.fromEntries(
    results.flatMap((result, index) =>
      result.status === 'fulfilled'
        ? [[EXPORT_KINDS[index], result.value[0].headers]]
        : [],
    ),
  );
}

describe('exported figures', () => {
  it('lists a sale, its other charges and their void', async () => {
    const orderId = await addSale({discount: 1000, otherCharges: 3000});
    await owner.runCommand(voidSalesOrder, {orderId, reason: 'Mistake'});
    expect(await exportRecords(owner, 'salesLines')).toMatchObject([
      {
        Type: 'Sale',
        Customer: 'Lin',
        Salesperson: 'Mei',
        Quantity: 50,
        'Unit price': 20,
        Discount: 10,
        'Net sales': 990,
        'Gross profit': 390,
      },
      {Type: 'Other charges', 'Net sales': 30},
      {Type: 'Void', Quantity: -50, 'Net sales': -990, 'Gross profit': -390},
      {Type: 'Void of other charges', 'Net sales': -30},
    ]);
  });

  it('uses the minor digits of the currency', async () => {
    const phone = await createOwnerPhone({currency: 'JPY'});
    await phone.runCommand(setOpeningBalance, {
      partyType: 'customer',
      partyId: await addCustomer(phone),
      amount: 8000,
    });
    expect(await exportRecords(phone, 'receivables')).toMatchObject([
      {Balance: 8000},
    ]);
  });

  it.each([
    ['xlsx', 'workbookTooLarge'],
    ['csv', 'csvTooLarge'],
  ])(
    'refuses too many rows for %s instead of cutting them',
    async (format, code) => {
      await owner.database.write(({connection}) =>
        connection.execute(`with recursive counter(id) as (select 1 union all select id + 1 from counter where id < 240000)
        insert into customer (id, name) select id, id from counter`),
      );
      await expect(
        exportSheets(owner, 'customers', {format}),
      ).rejects.toMatchObject({code});
    },
  );
});

describe('export permissions', () => {
  it('gives a salesperson no supplier, cost, profit or cash balance', async () => {
    const headers = await getPermittedHeaders(
      await createStaffPhone(owner, 'sales'),
    );
    expect(Object.keys(headers)).toEqual([
      'stock',
      'salesLines',
      'receivables',
      'cashBook',
      'customers',
    ]);
    expect(JSON.stringify(headers)).not.toMatch(/cost|profit/i);
    expect(headers.cashBook).not.toContain('Balance');
  });

  it('gives a plant manager only stock, without price or cost', async () => {
    const headers = await getPermittedHeaders(
      await createStaffPhone(owner, 'plant'),
    );
    expect(Object.keys(headers)).toEqual(['stock']);
    expect(JSON.stringify(headers)).not.toMatch(/cost|price/i);
  });

  it.each([
    ['owner', true],
    ['sales', false],
    ['plant', false],
  ])(
    "shows the %s role a purchase's supplier, price or payment: %s",
    async (role, expected) => {
      await addReceipt(
        await setUpShop(owner),
        {price: 7.77},
        {paidAmount: 77_700},
      );
      const phone = await createStaffPhone(owner, role);
      const results = await Promise.allSettled(
        EXPORT_KINDS.map(kind => exportSheets(phone, kind)),
      );
      expect(/Shengze|7\.?77/.test(JSON.stringify(results))).toBe(expected);
    },
  );

  it('hides the quantities, values and rolls that a blind count covers', async () => {
    await addProduct(owner, {category: 'Woven', openingStock: [NAVY_ROLLS]});
    await addProduct(owner, {code: '9'});
    await owner.runCommand(startStocktake, {mode: 'blind', category: 'Woven'});
    const sheets = await exportSheets(owner, 'shop');
    const listRecords = sheetName =>
      listSheetRecords(sheets.find(({name}) => name === sheetName));
    const hidden = 'Being counted';
    expect(listRecords('Stock')).toMatchObject([
      {Stock: hidden, 'Value at cost': hidden, 'Roll number': null},
      {Stock: 100},
    ]);
    expect(
      listRecords('Stock movements').map(row => [
        row.Quantity,
        row['Value at cost'],
      ]),
    ).toEqual([
      [hidden, hidden],
      [hidden, hidden],
      [100, 1200],
    ]);
  });
});

describe('a CSV file', () => {
  it('starts with a byte order mark, escapes formulas and keeps negative numbers', () => {
    const rows = [
      ['=1+1\nx', -3.5],
      ['+86', 0],
      ['-a', null],
      ['@b', 1],
    ];
    expect(formatCsv({name: '', headers: ['名称', '余额'], rows})).toBe(
      `\ufeff名称,余额\r\n"'=1+1\nx",-3.5\r\n"'+86",0\r\n"'-a",\r\n"'@b",1`,
    );
  });
});

describe.each(LANGUAGES)('lists exported in %s', language => {
  it.each(FILE_FORMATS)(
    'import unchanged into another shop from %s',
    async format => {
      const whiteBatch = {colour: 'White', quantity: 12_500};
      await addProduct(owner, {
        code: '008',
        name: '=斜纹',
        widthCm: 150,
        colours: ['Navy', 'White'],
        reorderPoint: 50_000,
        openingStock: [NAVY_ROLLS, NAVY_ROLLS, whiteBatch, whiteBatch],
      });
      await addProduct(owner, {name: '-Rib', unit: 'kg', stock: 0});
      const partyId = await addCustomer(owner, {
        name: '@林',
        phone: '+86 138',
        dueBasis: 'monthEnd',
        creditLimit: 0,
        remind: false,
      });
      await owner.runCommand(setOpeningBalance, {
        partyType: 'customer',
        partyId,
        amount: -30_050,
      });
      await owner.runCommand(createSupplier, {
        name: 'Dyer, "Ltd"',
        isProcessor: true,
      });

      const otherShop = await createOwnerPhone();
      for (const [exportKind, importKind] of [
        ['stock', 'products'],
        ['customers', 'customers'],
        ['suppliers', 'suppliers'],
      ]) {
        const sheets = await exportSheets(owner, exportKind, {language});
        await importFile(
          otherShop,
          importKind,
          await buildFile(owner, sheets, format),
        );
        expect(await exportSheets(otherShop, exportKind, {language})).toEqual(
          sheets,
        );
      }
      await otherShop.syncChanges();
    },
  );
});
