import {createRandom} from '../../dev/random';
import {addDays} from '../../src/domain/dates';
import {PARTY_TYPES} from '../../src/domain/enums';
import {buildStatementContent} from '../../src/services/statements/statementDetails.service';
import {listEntries} from '../finance/support';
import {seedCatalogue} from '../simulation/actions/catalogue';
import {pickRecord} from '../simulation/pickRecord';
import {runRandomActions} from '../simulation/runRandomActions';
import {listSeeds} from '../simulation/seeds';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {readRows} from '../sync/support';
import {
  freezeStatement,
  listSummaries,
  readStatement,
  withdrawRequest,
} from './support';

const SEEDS = listSeeds(2);
const ROUND_COUNT = 6;
/** Consecutive periods, in days before today. The last is never frozen, so it takes every late entry. */
const DAY_RANGES = [
  [90, 31],
  [30, 21],
  [20, 11],
  [10, 1],
  [0, 0],
];

async function listParties(phone) {
  const parties = [];
  for (const partyType of PARTY_TYPES) {
    for (const {id} of await readRows(phone, partyType)) {
      parties.push({partyType, partyId: id});
    }
  }
  return parties;
}

async function withdrawRandomRequest(phone, random) {
  const {id} = await pickRecord(
    phone,
    random,
    'statement',
    statement => statement.frozenContent,
  );
  await withdrawRequest(phone, id).catch(error =>
    expect(error.code).toBe('statementHasDependent'),
  );
}

/** Three phones work offline, while the owner freezes random periods, some of which overlap. */
async function runHistory(owner, random, periods) {
  await seedCatalogue(owner, random);
  const parties = await listParties(owner);
  const phones = [
    await createStaffPhone(owner, 'sales'),
    await createStaffPhone(owner, 'plant'),
    owner,
  ];
  const frozenPeriods = [
    ...periods.slice(0, -1),
    {
      fromDate: addDays(periods[1].fromDate, 5),
      toDate: addDays(periods[2].fromDate, 5),
    },
  ];
  for (let round = 0; round < ROUND_COUNT; round++) {
    for (const phone of phones) {
      await runRandomActions(phone, random, 25);
    }
    for (const party of parties) {
      await freezeStatement(
        {workspace: owner, party},
        random.pickItem(frozenPeriods),
      );
    }
    await withdrawRandomRequest(owner, random);
    for (const phone of phones) {
      await phone.syncAllowingRejections();
    }
  }
}

function pickFigures({openingBalance, closingBalance, entries}) {
  return {openingBalance, closingBalance, entryIds: entries.map(({id}) => id)};
}

describe.each(SEEDS)('the statements of random history %d', seed => {
  let owner;
  /** The consecutive statements of each party. */
  const sequences = [];
  const listStatedEntries = () =>
    sequences.flat().flatMap(({content}) => content.entries);

  beforeAll(async () => {
    owner = await createOwnerPhone();
    const today = await owner.runQuery(async context => context.today);
    const periods = DAY_RANGES.map(([first, last]) => ({
      fromDate: addDays(today, -first),
      toDate: addDays(today, -last),
    }));
    await runHistory(owner, createRandom(seed), periods);
    for (const party of await listParties(owner)) {
      const sequence = [];
      for (const period of periods) {
        sequence.push(await readStatement({workspace: owner, party}, period));
      }
      sequences.push(sequence);
    }
  });

  it('include prior-period items', () => {
    expect(
      sequences
        .flat()
        .some(
          ({content}) => content.entries[0]?.businessDate < content.fromDate,
        ),
    ).toBe(true);
  });

  it("close at the next one's opening balance", () => {
    for (const sequence of sequences) {
      expect(
        sequence.slice(1).map(({content}) => content.openingBalance),
      ).toEqual(
        sequence.slice(0, -1).map(({content}) => content.closingBalance),
      );
    }
  });

  it('list every entry of a party exactly once', async () => {
    const entries = (await listEntries(owner)).filter(entry => entry.partyId);

    expect(
      listStatedEntries()
        .map(({id}) => id)
        .sort(),
    ).toEqual(entries.map(({id}) => id).sort());
  });

  it('have lines that sum to their entry', () => {
    expect(
      listStatedEntries().filter(
        ({amount, lines}) =>
          lines.length > 0 &&
          lines.reduce((sum, line) => sum + line.amount, 0) !== amount,
      ),
    ).toEqual([]);
  });

  it('still derive to the figures that were frozen', async () => {
    const statements = await readRows(owner, 'statement');
    for (const statement of statements.filter(row => row.frozenContent)) {
      const content = await owner.runQuery(context =>
        buildStatementContent(context, statement, 'en'),
      );

      expect(pickFigures(content)).toEqual(
        pickFigures(statement.frozenContent),
      );
    }
  });

  it('show the same closing balance in the list', async () => {
    const balances = new Map(
      (await listSummaries(owner)).map(row => [row.id, row.closingBalance]),
    );

    for (const {statement, content} of sequences.flat()) {
      expect(balances.get(statement.id)).toBe(content.closingBalance);
    }
  });
});
