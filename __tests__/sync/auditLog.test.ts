import {randomUUID} from 'node:crypto';
import {getTableColumns} from 'drizzle-orm';
import {entityTables} from '../../src/database/entities';
import {FIELD_FORMATS} from '../../src/domain/auditFields';
import {createFormatter} from '../../src/i18n/formatter';
import {MESSAGES} from '../../src/i18n/messages';
import {
  formatFieldValue,
  getChoiceLabels,
} from '../../src/screens/sync/formatFieldValue';
import {listAuditEntries} from '../../src/services/audit/auditLog.service';
import {getMutationDetails} from '../../src/services/audit/mutationDetails.service';
import {updateCustomer} from '../../src/services/parties/customer.service';
import {updateProduct} from '../../src/services/products/product.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addCustomer, addOrder, addProduct} from '../support/records';

let owner;
let salesperson;
let productId;
let customerId;
let orderId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  productId = await addProduct(owner);
  customerId = await addCustomer(owner);
  salesperson = await createStaffPhone(owner, 'sales');
  orderId = await addOrder(salesperson, {
    productId,
    customerId,
    businessDate: '2026-03-03',
  });
  await salesperson.syncChanges();
  await owner.syncChanges();
});

const listEntries = (filter = {}, phone = owner) =>
  phone.runQuery(listAuditEntries, {
    userId: null,
    kind: null,
    period: 'all',
    limit: 30,
    offset: 0,
    ...filter,
  });
const listActions = async filter =>
  (await listEntries(filter)).map(entry => entry.action);

async function readNewestEntry(language = 'en') {
  const details = await owner.runQuery(
    getMutationDetails,
    (await listEntries())[0],
  );
  const formatter = createFormatter({
    language,
    currency: 'CNY',
    timeZone: 'Asia/Shanghai',
    today: '2027-03-01',
  });
  const lines = details.records.flatMap(({entity, fields}) =>
    fields.map(
      field =>
        `${MESSAGES[language].audit.fields[field.field]}: ${formatFieldValue(formatter, entity, field)}`,
    ),
  );
  return {...details, lines};
}

it('filters by person', async () => {
  expect(await listActions({userId: salesperson.session.userId})).toEqual([
    'createSalesOrder',
    'joinShop',
  ]);
});

it('filters by kind', async () => {
  expect(await listActions({kind: 'parties'})).toEqual(['createCustomer']);
});

it('filters by date', async () => {
  expect(
    await listActions({period: {fromDate: '2020-01-01', toDate: '2020-12-31'}}),
  ).toEqual([]);
  expect(await listActions({period: 'last7Days'})).toEqual(await listActions());
});

it('pages through the waiting changes and then the log', async () => {
  await addCustomer(owner, {name: 'Wang'});
  await addCustomer(owner, {name: 'Zhao'});

  expect(await listEntries({limit: 2, offset: 1})).toMatchObject([
    {status: 'waiting', subjectTitle: 'Wang'},
    {status: 'accepted', subjectTitle: 'S-A2-00001 · Lin', userName: 'Jun'},
  ]);
});

it('is closed to a salesperson', async () => {
  await expect(listEntries({}, salesperson)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('shows a price and a quantity before and after an edit', async () => {
  await owner.runCommand(updateProduct, {
    id: productId,
    listPrice: 225_000,
    reorderPoint: 50_500,
  });
  await owner.syncChanges();

  expect((await readNewestEntry()).lines).toEqual([
    'List price: ¥20.00 → ¥22.50',
    'Reorder point: Not set → 50.5 m',
  ]);
});

it('translates enum and boolean values', async () => {
  await owner.runCommand(updateCustomer, {
    id: customerId,
    dueBasis: 'monthEnd',
    remind: false,
  });
  await owner.syncChanges();

  expect((await readNewestEntry('zh')).lines).toEqual([
    '起算方式: 开单日 → 月结',
    '到期提醒: 是 → 否',
  ]);
});

it('shows a referenced order, and links to it', async () => {
  expect(await readNewestEntry()).toMatchObject({
    lines: [
      expect.stringMatching(/^Mode: Woven/),
      'Customer: Lin',
      'Total: ¥1,000.00',
      'Date: 3 Mar 2026',
      'Due: 2 Apr 2026',
    ],
    link: {target: 'salesOrder', id: orderId},
  });
});

it('shows a void with its reason', async () => {
  await owner.runCommand(voidSalesOrder, {orderId, reason: 'Wrong colour'});
  await owner.syncChanges();

  expect((await readNewestEntry()).lines).toEqual(
    expect.arrayContaining([
      'State: Confirmed → Voided',
      'Reason: Not set → Wrong colour',
    ]),
  );
});

it('shows a rejected change whose values have the wrong types', async () => {
  const fields = {
    customerId: 7,
    total: 'many',
    businessDate: 'soon',
    content: {lines: [null]},
  };
  await salesperson.client.requestJson('post', '/sync/push', {
    body: {
      mutations: [
        {
          id: randomUUID(),
          action: 'constructor',
          timestamp: Date.now(),
          changes: [{entity: 'salesDraft', id: randomUUID(), fields}],
        },
      ],
    },
  });
  await owner.syncChanges();

  expect(await readNewestEntry()).toMatchObject({
    status: 'rejected',
    lines: ['Goods: 0', 'Total: many', 'Date: soon'],
  });
});

it('has a word for every enum value that it shows', () => {
  const unlabelledValues = Object.entries(entityTables).flatMap(
    ([entity, table]) =>
      Object.entries(getTableColumns(table)).flatMap(
        ([field, {enumValues = []}]) =>
          FIELD_FORMATS[field] === 'choice'
            ? enumValues
                .filter(
                  value =>
                    !getChoiceLabels(MESSAGES.en, entity, field).has(value),
                )
                .map(value => `${entity}.${field}: ${value}`)
            : [],
      ),
  );

  expect(unlabelledValues).toEqual([]);
});
