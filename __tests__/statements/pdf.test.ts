import {FakePdf} from '../../dev/fakes/capabilities/pdf';
import {answerStatement} from '../../dev/signature';
import {
  renderStatementPdf,
  storeStatementPdf,
} from '../../src/features/statements/statementPdf';
import {updateShop} from '../../src/services/shop/shop.service';
import {createLedger} from '../finance/support';
import {TEST_SERVER_URL, createOwnerPhone} from '../support/phones';
import {dropRequest} from '../sync/support';
import {MARCH, freezeStatement, readStatement} from './support';

const OFFLINE_CLIENT = {requestBytes: dropRequest};

let owner;
let ledger;
beforeEach(async () => {
  owner = await createOwnerPhone();
  ledger = await createLedger(owner, {name: "<b>O'Neil & 林</b>"});
  await ledger.addBill(6007.14, {businessDate: '2026-03-10'});
});

/** Renders and stores the PDF as sharing does. Returns its HTML and the synced `pdfKey`. */
async function sharePdf({language = 'en', client = owner.client} = {}) {
  const context = {...owner.getSyncContext(), client};
  const pdf = new FakePdf(context.files);
  const details = await readStatement(ledger, MARCH, language);
  await storeStatementPdf(
    context,
    details.statement,
    await renderStatementPdf(context, pdf, details),
  );
  await owner.syncChanges();
  const {statement} = await readStatement(ledger, MARCH);
  return {html: pdf.renderedHtml[0], pdfKey: statement.pdfKey};
}

async function signStatement() {
  const {shareToken} = await freezeStatement(ledger, MARCH);
  await answerStatement(TEST_SERVER_URL, shareToken, {name: 'Lin Wei'});
  await owner.syncChanges();
}

it("shows the customer's name as typed", async () => {
  expect((await sharePdf()).html).toContain(
    '&lt;b&gt;O&#39;Neil &amp; 林&lt;/b&gt;',
  );
});

it('spells the closing balance in the chosen language', async () => {
  expect((await sharePdf({language: 'zh'})).html).toContain(
    '陆仟零柒元壹角肆分',
  );
});

it('embeds the signature once it is signed', async () => {
  await signStatement();

  expect((await sharePdf()).html).toMatch(
    /<img src="data:image\/png;base64,[^>]+>\s*<p>Signed by Lin Wei/,
  );
});

it('is refused when the signature cannot be loaded', async () => {
  await signStatement();

  await expect(sharePdf({client: OFFLINE_CLIENT})).rejects.toMatchObject({
    code: 'needsNetwork',
  });
});

it('leaves out a logo that cannot be loaded', async () => {
  await owner.runCommand(updateShop, {logoKey: 'image-1.png'});

  expect((await sharePdf({client: OFFLINE_CLIENT})).html).not.toContain('<img');
});

it('is not uploaded before the statement is frozen', async () => {
  expect((await sharePdf()).pdfKey).toBeNull();
});

it('is uploaded once the statement is frozen', async () => {
  await freezeStatement(ledger, MARCH);

  const {pdfKey} = await sharePdf();

  const content = await owner.client.requestBytes('get', '/media/{key}', {
    path: {key: pdfKey},
  });
  expect(Buffer.from(content).toString()).toMatch(/^%PDF/);
});

it('is uploaded again with the signature', async () => {
  await freezeStatement(ledger, MARCH);
  const unsigned = await sharePdf();
  await signStatement();

  const {pdfKey} = await sharePdf();

  expect(pdfKey).toMatch(/^statement-/);
  expect(pdfKey).not.toBe(unsigned.pdfKey);
});
