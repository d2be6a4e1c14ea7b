import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {describe, expect, it, onTestFinished} from 'vitest';
import {seedSamplePrices} from '../../dev/samplePrices.js';
import {parsePriceCsv} from '../../src/services/priceIndex/parsePriceCsv.js';
import {savePricePoints} from '../../src/services/priceIndex/priceIndex.service.js';
import {runServerCommand} from '../support/commands.js';
import {signUpOwner, useTestServer} from '../support/testServer.js';

const server = useTestServer();

function buildCsv(...lines) {
  return Buffer.from(['category,date,price,unit', ...lines].join('\n'));
}

async function getSeries(source) {
  const owner = await signUpOwner(server);
  const {body} = await owner.http.get('/price-index').expect(200);
  return body.series.filter(series => series.source === source);
}

async function runImportCommand(csv, source) {
  const directory = await mkdtemp(join(tmpdir(), 'prices-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  await writeFile(join(directory, 'prices.csv'), csv);
  return runServerCommand(
    server,
    'importPrices',
    ['prices.csv', '--source', source],
    {INIT_CWD: directory},
  );
}

describe('price import', () => {
  it('publishes the series of a file, oldest point first', async () => {
    await runImportCommand(
      buildCsv('Yarn,2026-02-01,3.15,USD/kg', 'Yarn,2026-01-01,3,USD/kg'),
      'Exchange',
    );
    expect(await getSeries('Exchange')).toMatchObject([
      {
        category: 'Yarn',
        unit: 'kg',
        currency: 'USD',
        isSample: false,
        points: [
          {date: '2026-01-01', price: 30000},
          {date: '2026-02-01', price: 31500},
        ],
      },
    ]);
  });

  it('stores nothing from a file with an invalid row', async () => {
    const csv = buildCsv('Yarn,2026-01-01,3,USD/kg', 'Yarn,2026-02-01,,USD/kg');
    await expect(runImportCommand(csv, 'Invalid')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('row 3: price'),
    });
    expect(await getSeries('Invalid')).toEqual([]);
  });

  it('replaces the price of a date that is imported again', async () => {
    for (const price of [400, 410]) {
      const points = parsePriceCsv(
        buildCsv(`Greige,2026-01-01,${price},JPY/m`),
        'Mill',
      );
      await savePricePoints(server.context.database, 'imported', points);
    }
    expect(await getSeries('Mill')).toMatchObject([{points: [{price: 41000}]}]);
  });

  it.each([
    ['Yarn,01/02/2026,3,USD/kg', 'row 3: date'],
    ['Yarn,2026-02-30,3,USD/kg', 'row 3: date'],
    ['Yarn,2026-02-01,0,USD/kg', 'row 3: price'],
    ['Yarn,2026-02-01,3,kg', 'row 3: unit'],
    ['Yarn,2026-02-01,3,USD/bale', 'row 3: unit'],
    ['Yarn,2026-01-01,4,USD/kg', 'row 3: duplicate'],
  ])('rejects the row %s', (line, message) => {
    expect(() =>
      parsePriceCsv(buildCsv('Yarn,2026-01-01,3,USD/kg', line), 'Mill'),
    ).toThrow(message);
  });
});

describe('GET /price-index', () => {
  it('labels the sample series', async () => {
    await seedSamplePrices(server.context.database);
    const series = await getSeries('Sample data');
    expect(new Set(series.map(({isSample}) => isSample))).toEqual(
      new Set([true]),
    );
  });

  it.each([
    ['sales', 200],
    ['plant', 403],
  ])('answers the role %s with %i', async (role, status) => {
    const client = await signUpOwner(server);
    await server.context
      .database('member')
      .where({id: client.userId})
      .update({role});
    expect((await client.http.get('/price-index')).status).toBe(status);
  });
});
