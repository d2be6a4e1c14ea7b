import readXlsxFile from 'read-excel-file/node';
import {beforeAll, describe, expect, it} from 'vitest';
import {signUpOwner, useTestServer} from '../support/testServer.js';
import {XLSX_CONTENT_TYPE} from './support.js';

const server = useTestServer();
let owner;
beforeAll(async () => {
  owner = await signUpOwner(server);
});

function postFile(client, content, query = {}, contentType = 'text/csv') {
  return client.http
    .post('/imports/preview')
    .query({kind: 'products', ...query})
    .type(contentType)
    .send(content);
}

function postSheets(...sheets) {
  return owner.http.post('/exports/xlsx').responseType('blob').send({sheets});
}

describe('POST /imports/preview', () => {
  // The name is 斜纹.
  const gb18030Csv = Buffer.from(
    'code,name,unit\n1,\xD0\xB1\xCE\xC6,m',
    'latin1',
  );

  it("uses the minor digits of the shop's currency", async () => {
    const yenOwner = await signUpOwner(server, {
      shop: {name: 'Nuno', currency: 'JPY', timeZone: 'Asia/Tokyo'},
    });
    const {body} = await postFile(
      yenOwner,
      'code,name,unit,price\n1,Twill,m,980',
    );
    expect(body.rows).toMatchObject([{listPrice: 98000}]);
  });

  it('offers encodings for a file that is not UTF-8', async () => {
    const {body} = await postFile(owner, gb18030Csv).expect(422);
    expect(body.error).toMatchObject({
      code: 'unreadableFile',
      details: {
        reason: 'invalidEncoding',
        encodings: expect.arrayContaining(['gb18030']),
      },
    });
  });

  it('decodes the requested encoding', async () => {
    const {body} = await postFile(owner, gb18030Csv, {encoding: 'GB18030'});
    expect(body.rows).toMatchObject([{name: '斜纹'}]);
  });

  it('refuses a body above 20 MB', async () => {
    const {body} = await postFile(owner, Buffer.alloc(20 * 1024 * 1024 + 1));
    expect(body.error.code).toBe('limitExceeded');
  });

  it('refuses a salesperson', async () => {
    const client = await signUpOwner(server);
    await server.context
      .database('member')
      .where({id: client.userId})
      .update({role: 'sales'});
    expect((await postFile(client, 'code')).status).toBe(403);
  });
});

describe('POST /exports/xlsx', () => {
  it('keeps text as text and numbers as numbers', async () => {
    const rows = [
      ['=1+1', -2.5],
      ['+86 139', 0],
      ['-A1', null],
      ['@林 & <Co>', 1],
      ['008', 8],
    ];
    const {body} = await postSheets({
      name: 'R&D 库存',
      headers: ['=Name', 'Amount'],
      rows,
    });
    expect(await readXlsxFile(body)).toEqual([
      {sheet: 'R&D 库存', data: [['=Name', 'Amount'], ...rows]},
    ]);
  });

  it('writes a file that the import reads back', async () => {
    const workbook = await postSheets({
      name: 'Products',
      headers: ['货号', '品名', '单位', '单价'],
      rows: [['008', '斜纹\u0007', '米', 12.8]],
    });
    const {body} = await postFile(owner, workbook.body, {}, XLSX_CONTENT_TYPE);
    expect(body.rows).toMatchObject([
      {code: '008', name: '斜纹', unit: 'm', listPrice: 128000},
    ]);
  });

  it.each([[['Sales 1/3']], [['Stock', 'stock']]])(
    'rejects the sheet names %j',
    async names => {
      const {status} = await postSheets(
        ...names.map(name => ({name, headers: ['A'], rows: []})),
      );
      expect(status).toBe(422);
    },
  );
});
