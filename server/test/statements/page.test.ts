import request from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {signUpMember, useTestServer} from '../support/testServer.js';
import {createStatementShop, drawSignature} from './support.js';

const server = useTestServer();
let shop;
let token;
beforeEach(async () => {
  shop = await createStatementShop(server, {partyName: "<b>O'Neil & 林</b>"});
  token = await shop.requestToken();
});

function expireLink() {
  return shop.queryRow().update({linkExpiresAt: Date.now()});
}

async function expectRefusal(answer, status, text) {
  const before = await shop.readRow();

  const response = await shop.postAnswer(token, answer);

  expect(response.status).toBe(status);
  expect(response.text).toContain(text);
  expect(await shop.readRow()).toEqual(before);
}

describe('the page', () => {
  it('shows the name as typed', async () => {
    expect((await shop.getPage(token)).text).toContain(
      '&lt;b&gt;O&#39;Neil &amp; 林&lt;/b&gt;',
    );
  });

  it("is in the statement's language", async () => {
    const {requestToken, getPage} = await createStatementShop(server);

    const page = await getPage(await requestToken({language: 'zh'})).set(
      'Accept-Language',
      'en',
    );

    expect(page.text).toContain('确认并签字');
  });

  it('loads only what the server itself serves', async () => {
    const {text} = await shop.getPage(token);

    const urls = [...text.matchAll(/(?:src|href)="(?!data:)(.*?)"/g)].map(
      match => match[1],
    );

    expect(urls).toEqual([
      'assets/page.css',
      'assets/signaturePad.js',
      'assets/page.js',
    ]);
    for (const url of urls) {
      await request(server.url).get(`/s/${url}`).expect(200);
    }
  });

  it('never expires once signed', async () => {
    await shop.postAnswer(token);
    await expireLink();

    expect((await shop.getPage(token).expect(200)).text).toContain('Lin Wei');
  });
});

describe.each([
  ['an expired', expireLink, 410, 'This link has expired'],
  ['a replaced', () => shop.requestToken(), 410, 'This link was withdrawn'],
  [
    'a withdrawn',
    () => shop.owner.http.delete(shop.path),
    410,
    'This link was withdrawn',
  ],
  ['an unknown', () => (token = 'unknown'), 404, 'This link is not valid'],
])('%s link', (_description, invalidateLink, status, text) => {
  beforeEach(async () => {
    await invalidateLink();
  });

  it('says so, without the statement', async () => {
    const page = await shop.getPage(token).expect(status);

    expect(page.text).toContain(text);
    expect(page.text).not.toContain('8,000');
  });

  it('cannot be signed', () => expectRefusal({}, status, text));
});

describe('an answer', () => {
  it('stores the name, the signature and the time', async () => {
    await shop.postAnswer(token);

    const row = await shop.readRow();
    expect(row).toMatchObject({
      signState: 'signed',
      signerName: 'Lin Wei',
      signedAt: expect.closeTo(Date.now(), -5),
    });
    await shop.owner.http
      .get(`/media/${row.signatureKey}`)
      .expect('Content-Type', 'image/png');
  });

  it("keeps a supplier's signature from salespeople", async () => {
    const {owner, postAnswer, requestToken, readRow} =
      await createStatementShop(server, {partyType: 'supplier'});
    const sales = await signUpMember(server, owner, 'sales');

    await postAnswer(await requestToken());

    await sales.http
      .get(`/media/${(await readRow()).signatureKey}`)
      .expect(403);
  });

  it('stores a dispute with its comment', async () => {
    const page = await shop.postAnswer(token, {
      decision: 'dispute',
      comment: 'I paid <300>',
    });

    expect(page.text).toContain('I paid &lt;300&gt;');
    expect(await shop.readRow()).toMatchObject({
      signState: 'disputed',
      disputeComment: 'I paid <300>',
      signatureKey: null,
    });
  });

  it.each([
    ['absent', async () => ''],
    ['transparent', () => drawSignature('')],
    [
      'white',
      () => drawSignature('<rect width="600" height="300" fill="#fff"/>'),
    ],
    ['all black', () => drawSignature('<rect width="600" height="300"/>')],
    ['a single dot', () => drawSignature('<circle cx="90" cy="90" r="4"/>')],
    ['truncated', async () => (await drawSignature()).slice(0, 200)],
  ])(
    'is refused when the signature is %s',
    async (_description, createSignature) => {
      await expectRefusal(
        {signature: await createSignature()},
        422,
        'Your signature is missing',
      );
    },
  );

  it('is refused without a name', () =>
    expectRefusal({name: ' '}, 422, 'Your name is missing'));

  it('is refused as a dispute without a comment', () =>
    expectRefusal({decision: 'dispute'}, 422, 'Your comment is missing'));

  it('is refused above 300 KB', () =>
    expectRefusal({signature: 'A'.repeat(310_000)}, 413, 'limitExceeded'));

  it.each(['sign', 'dispute'])(
    'cannot %s after a signature',
    async decision => {
      await shop.postAnswer(token);

      await expectRefusal(
        {decision, name: 'Wang', comment: 'No'},
        409,
        'already been answered',
      );
    },
  );

  it('is accepted once when two arrive together', async () => {
    const responses = await Promise.all([
      shop.postAnswer(token),
      shop.postAnswer(token, {name: 'Wang'}),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });

  it('is limited to 30 attempts from one address', async () => {
    for (let index = 0; index < 30; index++) {
      await shop.postAnswer('unknown');
    }

    await expectRefusal({}, 429, 'Too many attempts');
  });
});
