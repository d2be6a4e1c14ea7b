import sharp from 'sharp';
import request from 'supertest';
import {BUSINESS_DATE, buildChange} from '../support/changes.js';
import {postJson, signUpOwner} from '../support/testServer.js';

const PERIOD = {fromDate: '2027-03-01', toDate: '2027-03-31'};

export async function drawSignature(
  shapes = '<path d="M50 200 Q200 0 300 150 T550 100" fill="none" stroke="#000" stroke-width="4"/>',
) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">${shapes}</svg>`;
  const image = await sharp(Buffer.from(svg)).png().toBuffer();
  return `data:image/png;base64,${image.toString('base64')}`;
}

/** Creates a shop whose one statement lists an opening balance of 8,000.00. */
export async function createStatementShop(
  server,
  {partyType = 'customer', partyName = 'Lin'} = {},
) {
  const {database} = server.context;
  await database('rateLimit').delete();
  const owner = await signUpOwner(server);
  const party = buildChange(partyType, {name: partyName});
  const sharedFields = {
    partyType,
    partyId: party.id,
    createdBy: owner.userId,
    createdAt: Date.now(),
  };
  const entryFields = {amount: 800_000, businessDate: BUSINESS_DATE};
  const entry = buildChange('ledgerEntry', {
    ...sharedFields,
    ...entryFields,
    kind: 'openingBalance',
  });
  const statement = buildChange('statement', {...sharedFields, ...PERIOD});
  const {error} = await owner.pushChanges('createStatements', [
    party,
    entry,
    statement,
  ]);
  if (error) {
    throw new Error(error.message);
  }
  const content = {
    language: 'en',
    shop: {name: 'Jinfeng Fabrics', phone: '', address: ''},
    currency: 'CNY',
    partyType,
    partyName,
    ...PERIOD,
    openingBalance: 0,
    closingBalance: 800_000,
    entries: [
      {
        id: entry.id,
        ...entryFields,
        documentType: null,
        documentId: null,
        title: 'Opening balance',
        lines: [],
      },
    ],
  };
  const path = `/statements/${statement.id}/sign-request`;
  const postRequest = (overrides = {}, user = owner) =>
    user.http.post(path).send({...content, ...overrides});
  const queryRow = () => database('statement').where({id: statement.id});
  return {
    owner,
    statement,
    content,
    path,
    postRequest,
    queryRow,
    readRow: () => queryRow().first(),
    requestToken: async (overrides = {}) =>
      (await postRequest(overrides).expect(200)).body.shareToken,
    getPage: token => request(server.url).get(`/s/${token}`),
    postAnswer: async (token, overrides = {}) =>
      postJson(server, `/s/${token}/sign`, {
        name: 'Lin Wei',
        signature: await drawSignature(),
        ...overrides,
      }),
  };
}
