import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {createRandom} from '../../dev/random';
import {insertRows} from '../../src/database/bulkInsert';
import {refreshCaches} from '../../src/database/caches';
import {costCaches} from '../../src/database/caches/cost.cache';
import {entityTables} from '../../src/database/entities';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {splitIntoChunks} from '../../src/utils/collections';
import {ACTIONS} from '../simulation/actions';
import {seedCatalogue} from '../simulation/actions/catalogue';
import {processingActions} from '../simulation/actions/processing';
import {runRandomActions} from '../simulation/runRandomActions';
import {listSeeds} from '../simulation/seeds';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {ALL_TIME, getBalanceSheet} from './balanceSheet';

const SEEDS = listSeeds(3);
const ROUND_COUNT = 8;
/** Processing is listed twice, because chains and cycles take several of its actions in a row. */
const WEIGHTED_ACTIONS = [...ACTIONS, ...processingActions];

async function queryNumber({connection}, statement) {
  const [[value]] = await connection.execute(statement);
  return value;
}

/** Reads the opening value and the refunds owed to walk-in customers from the records, not from a cache. */
async function expectBalancedBooks(context) {
  const {cash, receivables, stock, payables} = await getBalanceSheet(context);
  const {netProfit} = await getProfitSummary(context, ALL_TIME);
  const walkInBalance = await queryNumber(
    context,
    'select total(amount) from ledger_entry where party_id is null',
  );
  const openingValue = await queryNumber(
    context,
    `select total(cash_amount + iif(party_type = 'supplier', -amount, amount))
      + (select total(amount) from cost_entry where document_type = 'openingStock')
    from ledger_entry where kind in ('openingCash', 'openingBalance')`,
  );
  expect(cash + receivables + walkInBalance + stock - payables).toBe(
    openingValue + netProfit,
  );
}

async function createHistory(seed, checkRound = async () => {}) {
  const random = createRandom(seed);
  const phone = await createOfflineWorkspace();
  await seedCatalogue(phone, random);
  for (let round = 0; round < ROUND_COUNT; round++) {
    await runRandomActions(phone, random, 25, WEIGHTED_ACTIONS);
    await phone.runQuery(checkRound);
  }
  return phone;
}

async function listShuffledRecords({db}, random) {
  const records = [];
  for (const table of Object.values(entityTables)) {
    for (const row of await db.select().from(table)) {
      records.push({table, row, sortKey: random.nextFraction()});
    }
  }
  return records.sort((first, second) => first.sortKey - second.sortKey);
}

async function readCostRows({db}) {
  const rows = [];
  for (const table of costCaches.flatMap(cache => cache.tables)) {
    rows.push(...(await db.select().from(table)));
  }
  return rows.map(row => JSON.stringify(row)).sort();
}

describe.each(SEEDS)('random history %d', seed => {
  it('keeps cash + receivables + stock − payables = opening value + net profit', async () => {
    await createHistory(seed, expectBalancedBooks);
  });

  it('keeps that equation across three phones that work offline', async () => {
    const random = createRandom(seed);
    const owner = await createOwnerPhone();
    await seedCatalogue(owner, random);
    const phones = [
      await createStaffPhone(owner, 'sales'),
      await createStaffPhone(owner, 'plant'),
      owner,
    ];

    for (let round = 0; round < ROUND_COUNT; round++) {
      for (const phone of phones) {
        await runRandomActions(phone, random, 6);
        await phone.syncAllowingRejections();
      }
      await owner.runQuery(expectBalancedBooks);
    }
  });

  it('leaves no value in an emptied batch', async () => {
    await createHistory(seed, async context => {
      const statement =
        'select count(*) from batch_cost where value != 0 and batch_id not in (select batch_id from batch_stock)';
      expect(await queryNumber(context, statement)).toBe(0);
    });
  });

  it('derives the same cost whatever order the records arrive in', async () => {
    const source = await createHistory(seed);
    const records = await source.runQuery(
      listShuffledRecords,
      createRandom(seed),
    );
    const copy = await createOfflineWorkspace();

    for (const page of splitIntoChunks(records, 15)) {
      await copy.database.write(async transaction => {
        for (const {table, row} of page) {
          await insertRows(transaction, table, [row]);
        }
        await refreshCaches(transaction);
      });
    }

    expect(await copy.runQuery(readCostRows)).toEqual(
      await source.runQuery(readCostRows),
    );
  });
});
