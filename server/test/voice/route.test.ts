import {readFileSync} from 'node:fs';
import {beforeAll, describe, expect, it, vi} from 'vitest';
import {WorkerPools} from '../../src/workerPools.js';
import {buildChange} from '../support/changes.js';
import {
  postJson,
  signUpMember,
  signUpOwner,
  useTestServer,
} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';
import {
  postAudio,
  postTranscript,
  readRecording,
  signUpFabricShop,
} from './support.js';

const SENTENCE = 'Customer Lin, 30 metres navy twill at 22';

const server = useTestServer();
let shop;

beforeAll(async () => {
  shop = await signUpFabricShop(server);
});

async function recognizeRecording(client, fileName) {
  const contentType = fileName.endsWith('.wav') ? 'audio/wav' : 'audio/mp4';
  const response = await postAudio(
    client,
    readRecording(fileName),
    contentType,
  ).expect(200);
  return response.body;
}

describe('a typed sentence', () => {
  it('gives sales staff a draft with the ids of their shop', async () => {
    const salesperson = await signUpMember(server, shop, 'sales');

    const {body} = await postTranscript(salesperson, SENTENCE).expect(200);

    expect(body).toMatchObject({
      transcript: SENTENCE,
      draft: {
        customerId: shop.ids.Lin,
        lines: [
          {productId: shop.ids.Twill, quantity: 30000, unitPrice: 220000},
        ],
      },
    });
  });

  it('is forbidden to plant staff', async () => {
    await postTranscript(
      await signUpMember(server, shop, 'plant'),
      SENTENCE,
    ).expect(403);
  });

  it('needs an access token', async () => {
    await postJson(server, '/ai/voice-order', {transcript: SENTENCE}).expect(
      401,
    );
  });

  it("matches no other shop's records", async () => {
    const {body} = await postTranscript(await signUpOwner(server), SENTENCE);

    expect(body.draft).toMatchObject({
      customerId: null,
      customerCandidates: [],
      lines: [{productId: null, productCandidates: []}],
    });
  });

  it('stops matching a product once it is archived', async () => {
    const owner = await signUpFabricShop(server);
    await postTranscript(owner, SENTENCE);
    await owner.pushChanges('updateProduct', [
      {entity: 'product', id: owner.ids.Twill, fields: {archived: true}},
    ]);

    const {body} = await postTranscript(owner, SENTENCE);

    expect(body.draft.lines[0].productId).toBeNull();
  });

  it('saves nothing, not even a new customer', async () => {
    const {cursor} = await shop.pull();

    await postTranscript(
      shop,
      'Customer Zhao, 30 metres navy twill at 22',
    ).expect(200);

    expect((await shop.pull()).cursor).toBe(cursor);
  });
});

describe('a recording', () => {
  it.each([
    ['customerLin.m4a', 'Lin', 'Twill', 'Navy', 30000, 'm', 220000, null],
    ['poplinForChen.m4a', 'Chen', 'Poplin', 'White', 200000, 'yd', 85000, null],
    ['rollList.m4a', 'Wang', 'Jersey', 'Black', 76200, 'kg', 320000, null],
    ['correction.m4a', 'Chen', 'Satin', 'Red', 60000, 'm', 150000, 50000],
    ['roundQuantity.m4a', 'Wang', 'Satin', 'Red', 80000, 'm', null, null],
    ['noPrice.wav', 'Lin', 'Twill', 'Navy', 50000, 'm', null, null],
  ])(
    'gives the order in %s',
    async (
      fileName,
      customer,
      product,
      colour,
      quantity,
      unit,
      unitPrice,
      paidAmount,
    ) => {
      const {draft} = await recognizeRecording(shop, fileName);

      expect(draft).toMatchObject({
        customerId: shop.ids[customer],
        paidAmount,
        lines: [
          {productId: shop.ids[product], colour, quantity, unit, unitPrice},
        ],
      });
    },
  );

  it('returns what was heard', async () => {
    const {transcript} = await recognizeRecording(shop, 'customerLin.m4a');

    expect(transcript).toBe(
      'customer Lin thirty metres navy twill at twenty two',
    );
  });

  it('gives no draft for an off-topic sentence', async () => {
    expect((await recognizeRecording(shop, 'offTopic.m4a')).draft).toBeNull();
  });

  it('leaves an unknown customer blank', async () => {
    const {draft} = await recognizeRecording(shop, 'unknownCustomer.m4a');

    expect(draft).toMatchObject({
      customerId: null,
      lines: [{productId: shop.ids.Twill, quantity: 30000}],
    });
  });

  it('leaves an unknown product blank', async () => {
    const {draft} = await recognizeRecording(shop, 'unknownProduct.m4a');

    expect(draft.lines).toMatchObject([{productId: null, quantity: 30000}]);
  });

  it('recognises a customer who was added after the previous recording', async () => {
    const owner = await signUpFabricShop(server);
    const customer = buildChange('customer', {name: 'Rodriguez'});
    await recognizeRecording(owner, 'unknownCustomer.m4a');
    await owner.pushChanges('createCustomer', [customer]);

    const {draft} = await recognizeRecording(owner, 'unknownCustomer.m4a');

    expect(draft.customerId).toBe(customer.id);
  });

  it('finds a Chinese name by its pinyin, among names with grammar syntax and other scripts', async () => {
    const owner = await signUpFabricShop(server);
    await owner.pushChanges('updateCustomer', [
      {entity: 'customer', id: owner.ids.Lin, fields: {name: '林老板'}},
    ]);
    for (const name of [
      '<a> | (b); /2/ *',
      '😀',
      'Иванов',
      'محمد',
      '138 Studio',
    ]) {
      await owner.pushChanges('createCustomer', [
        buildChange('customer', {name}),
      ]);
    }

    const {draft} = await recognizeRecording(owner, 'customerLin.m4a');

    expect(draft.customerId).toBe(owner.ids.Lin);
  });

  it("hears no other shop's names", async () => {
    const {transcript} = await recognizeRecording(
      await signUpOwner(server),
      'customerLin.m4a',
    );

    expect(transcript).not.toMatch(/Lin|twill/);
  });
});

it('answers a pull while both engines are busy', async () => {
  const photo = readFileSync(
    new URL('../fixtures/label/hang-tag.jpg', import.meta.url),
  );
  const runTask = vi.spyOn(WorkerPools.prototype, 'runTask');
  const recognition = Promise.all([
    shop.http.post('/ai/fabric-photo').type('image/jpeg').send(photo),
    postAudio(shop, readRecording('customerLin.m4a')),
    postAudio(shop, readRecording('customerLin.m4a')),
  ]);
  await waitUntil(() => runTask.mock.calls.length === 3);

  const firstResult = await Promise.race([recognition, shop.pull()]);

  await recognition;
  expect(firstResult).toHaveProperty('cursor');
});
