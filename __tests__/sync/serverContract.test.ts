import {randomUUID} from 'node:crypto';
import {FakeSyncServer} from '../../dev/fakes/syncServer';
import {createSyncServer} from '../../src/api/syncServer';
import {createOwnerPhone} from '../support/phones';

const SERVER_FACTORIES = {
  real: async () => createSyncServer((await createOwnerPhone()).client),
  'in-memory': async () => new FakeSyncServer(),
};

describe.each(Object.keys(SERVER_FACTORIES))('the %s sync server', name => {
  const customerId = randomUUID();
  let server;

  const editCustomer = (fields, lock = {}) => ({
    entity: 'customer',
    id: customerId,
    fields,
    ...lock,
  });
  const buildMutation = (changes, timestamp = Date.now()) => ({
    id: randomUUID(),
    action: 'updateCustomer',
    timestamp,
    changes,
  });
  const pushMutations = (...mutations) => server.pushMutations({mutations});
  const pullCustomer = async () =>
    (await server.pullRecords()).records.customer[0];

  beforeEach(async () => {
    server = await SERVER_FACTORIES[name]();
    await pushMutations(buildMutation([editCustomer({name: 'Lin'})], 1000));
  });

  it('returns nothing after the last cursor', async () => {
    const {cursor} = await server.pullRecords();

    const page = await server.pullRecords(cursor);

    expect([page.records, page.cursor, page.hasMore]).toEqual([
      {},
      cursor,
      false,
    ]);
  });

  it('returns only the records that changed after a cursor', async () => {
    const {cursor} = await server.pullRecords();
    await pushMutations(
      buildMutation([
        {entity: 'customer', id: randomUUID(), fields: {name: 'Wang'}},
      ]),
    );

    expect((await server.pullRecords(cursor)).records.customer).toMatchObject([
      {name: 'Wang'},
    ]);
  });

  it('refuses a cursor that is not in its log', async () => {
    const cursor = `1_${randomUUID()}`;

    await expect(server.pullRecords(cursor)).rejects.toMatchObject({
      code: 'cursorMismatch',
    });
    await expect(
      server.pushMutations({cursor, mutations: []}),
    ).rejects.toMatchObject({code: 'cursorMismatch'});
  });

  it('gives a repeated mutation its first result, and logs it once', async () => {
    const mutation = buildMutation([
      editCustomer({note: 'once'}, {expectedVersion: null}),
    ]);
    const {results, checkpoint} = await pushMutations(mutation);

    expect((await pushMutations(mutation)).results).toEqual(results);
    expect((await server.pullRecords()).cursor).toBe(checkpoint);
  });

  it('merges edits of different fields', async () => {
    await pushMutations(
      buildMutation([editCustomer({phone: '111'})], 3000),
      buildMutation([editCustomer({note: 'Pays late'})], 2000),
    );

    expect(await pullCustomer()).toMatchObject({
      name: 'Lin',
      phone: '111',
      note: 'Pays late',
    });
  });

  it('keeps the later edit of a field, and returns it to the earlier one', async () => {
    await pushMutations(buildMutation([editCustomer({note: 'later'})], 3000));

    const {records} = await pushMutations(
      buildMutation([editCustomer({note: 'earlier'})], 2000),
    );

    expect(records.customer).toMatchObject([{note: 'later'}]);
  });

  it('clamps a future timestamp', async () => {
    await pushMutations(
      buildMutation([editCustomer({note: 'future'})], Date.now() * 2),
    );
    await pushMutations(buildMutation([editCustomer({note: 'present'})]));

    expect((await pullCustomer()).note).toBe('present');
  });

  it('rejects the whole second mutation that expects one version', async () => {
    const {results} = await pushMutations(
      buildMutation([editCustomer({note: 'first'}, {expectedVersion: null})]),
      buildMutation([
        editCustomer({name: 'Wang'}),
        editCustomer({note: 'second'}, {expectedVersion: null}),
      ]),
    );

    expect(results.map(result => result.status)).toEqual([200, 409]);
    expect(await pullCustomer()).toMatchObject({name: 'Lin', note: 'first'});
  });

  it('refuses to change an append-only record', async () => {
    const product = {
      entity: 'product',
      id: randomUUID(),
      fields: {code: '8012', name: 'Twill', unit: 'm'},
    };
    const batch = {
      entity: 'batch',
      id: randomUUID(),
      fields: {
        productId: product.id,
        source: 'adjustment',
        receivedDate: '2027-03-01',
      },
    };
    const roll = {
      entity: 'roll',
      id: randomUUID(),
      fields: {batchId: batch.id, rollNumber: 1},
    };

    const {results} = await pushMutations(
      buildMutation([product, batch, roll]),
      buildMutation([{...roll, fields: {rollNumber: 2}}]),
    );

    expect(results.map(result => result.status)).toEqual([200, 409]);
  });
});
