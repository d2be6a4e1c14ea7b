import {createHash, randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  signUpMember,
  signUpOwner,
  useTestServer,
} from '../support/testServer.js';
import {createStatementShop} from './support.js';

const server = useTestServer({PUBLIC_URL: 'https://books.example.com/'});
let shop;
beforeEach(async () => {
  shop = await createStatementShop(server);
});

describe('a signature request', () => {
  it('returns a link with a 256-bit token that lasts 14 days', async () => {
    const {body} = await shop.postRequest().expect(200);

    expect(body.url).toMatch(/^https:\/\/books\.example\.com\/s\/[\w-]{43}$/);
    expect((body.expiresAt - Date.now()) / 86_400_000).toBeCloseTo(14);
  });

  it('syncs the frozen content with its SHA-256', async () => {
    await shop.requestToken();

    const [{frozenContent, contentHash}] = (await shop.owner.pull()).records
      .statement;

    expect(frozenContent).toEqual(shop.content);
    expect(contentHash).toBe(
      createHash('sha256').update(JSON.stringify(frozenContent)).digest('hex'),
    );
  });

  it('neither stores nor syncs the token', async () => {
    const token = await shop.requestToken();

    const storedData = [
      await server.context.database('signatureLink'),
      await shop.owner.pull(),
    ];

    expect(JSON.stringify(storedData)).not.toContain(token);
  });

  it.each([
    {openingBalance: 1},
    {closingBalance: 800_001},
    {entries: []},
    {toDate: '2027-04-30'},
    {currency: 'USD'},
    {partyName: 'Wang'},
  ])(
    "is refused when %j differs from the server's records",
    async overrides => {
      const {body} = await shop.postRequest(overrides).expect(409);

      expect(body.error.code).toBe('statementOutdated');
      expect((await shop.readRow()).signState).toBe('none');
    },
  );

  it('is refused when lines do not sum to their entry', async () => {
    const lines = [
      {description: 'Twill', quantityText: '', unitPriceText: '', amount: 1},
    ];

    await shop
      .postRequest({entries: [{...shop.content.entries[0], lines}]})
      .expect(422);
  });

  it('keeps the frozen content when it is repeated', async () => {
    await shop.requestToken();

    await shop.requestToken({closingBalance: 1});

    expect((await shop.readRow()).frozenContent).toEqual(shop.content);
  });

  it('can be neither repeated nor withdrawn once signed', async () => {
    await shop.postAnswer(await shop.requestToken());

    await shop.postRequest().expect(409);
    await shop.owner.http.delete(shop.path).expect(409);
  });

  it.each([
    ['sales', 'customer', 200, 204],
    ['sales', 'supplier', 404, 404],
    ['plant', 'supplier', 403, 403],
  ])(
    'by %s for a %s answers %i',
    async (role, partyType, status, withdrawalStatus) => {
      const {owner, path, postRequest} = await createStatementShop(server, {
        partyType,
      });
      const member = await signUpMember(server, owner, role);

      await postRequest({}, member).expect(status);
      await member.http.delete(path).expect(withdrawalStatus);
    },
  );

  it("does not find another shop's statement", async () => {
    await shop.postRequest({}, await signUpOwner(server)).expect(404);
  });
});

describe('a push', () => {
  const pushFields = (fields, id = shop.statement.id) =>
    shop.owner.pushChanges('updateStatement', [
      {entity: 'statement', id, fields},
    ]);

  it('cannot create a signed statement', async () => {
    const result = await pushFields(
      {...shop.statement.fields, signState: 'signed'},
      randomUUID(),
    );

    expect(result.status).toBe(403);
  });

  it.each([
    {signState: 'signed'},
    {signState: 'none'},
    {signedAt: 1},
    {signerName: 'Lin'},
    {closingBalance: 1},
    {frozenContent: null},
    {cutoffEntryIds: []},
    {linkExpiresAt: 8e15},
    {toDate: '2027-04-30'},
    {archived: true},
    {pdfKey: 'statement-of-another-version.pdf'},
  ])('of %j leaves a frozen statement unchanged', async fields => {
    await shop.requestToken();
    const {records} = await shop.owner.pull();

    await pushFields(fields);

    expect((await shop.owner.pull()).records.statement).toEqual(
      records.statement,
    );
  });

  it('cannot replace the stored PDF', async () => {
    await shop.requestToken();
    const {version} = await shop.readRow();
    const first = await pushFields({pdfKey: `statement-${version}-1.pdf`});

    const second = await pushFields({pdfKey: `statement-${version}-2.pdf`});

    expect([first.status, second.status]).toEqual([200, 409]);
  });
});
