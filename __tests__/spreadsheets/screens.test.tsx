import {screen, waitFor} from '@testing-library/react-native';
import {encode as encodeGbk} from 'gbk.js';
import {openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {addProduct} from '../support/records';
import {exportRecords} from './support';

let owner;
let app;
beforeEach(async () => {
  owner = await createOwnerPhone();
  await addProduct(owner);
  app = await openAppAs(owner);
  await pressLabel('More');
});

async function chooseCsvFile(content) {
  const {documentPicker, files} = app.capabilities;
  documentPicker.results.enqueue({
    status: 'picked',
    file: files.createFile(content, 'text/csv'),
    fileName: 'list.csv',
  });
  await pressText('Choose Excel or CSV file');
}

describe('the import screen', () => {
  beforeEach(() => pressText('Import'));

  it('shows 197 of 200 rows as ready, names the other 3, and imports the 197', async () => {
    const lines = Array.from(
      {length: 200},
      (_, index) => `P${index},Poplin,m,20`,
    );
    lines[3] = 'P3,,m,20';
    lines[70] = 'P70,Poplin,bale,20';
    lines[199] = 'P199,Poplin,m,ask';
    await chooseCsvFile(['Code,Name,Unit,Price', ...lines].join('\n'));

    await screen.findByLabelText('Ready: 197');
    expect(screen.getByLabelText('With errors: 3')).toBeChecked();
    for (const title of [
      'Row 5 · Name',
      'Row 72 · Unit',
      'Row 201 · Price',
      /“bale” is not a known unit/,
    ]) {
      await screen.findByText(title);
    }
    await pressText('Import 197 rows');
    await screen.findByText('197 rows imported');
    await waitFor(async () => {
      await owner.syncChanges();
      expect(await exportRecords(owner, 'stock')).toHaveLength(198);
    });
  });

  it('asks for the encoding of a GB18030 file', async () => {
    await pressText('Customers');
    await chooseCsvFile(
      Uint8Array.from(encodeGbk('客户,期初余额\n林老板,8000')),
    );
    await pressText('Simplified Chinese (GB18030)');
    expect(await screen.findByText('林老板')).toBeOnTheScreen();
  });

  it('reads the file again with a changed mapping', async () => {
    await chooseCsvFile('Ref,Name,Unit\n008,Satin,m');
    await screen.findByText('Row 1 · Code');
    await pressText('Columns');
    await pressLabel('A · Ref: Do not import');
    await pressText('Code');
    await pressText('Apply');
    expect(await screen.findByText('Satin 008')).toBeOnTheScreen();
  });

  it('keeps a file that was chosen offline for a retry', async () => {
    app.connectivity.setOnline(false);
    await screen.findByText(/This needs network/);
    await chooseCsvFile('Code,Name,Unit\n8012,Twill,m');
    await screen.findByText('Try again');
    app.connectivity.setOnline(true);
    await pressText('Try again');
    expect(await screen.findByLabelText('Already there: 1')).toBeOnTheScreen();
  });

  it('says what to do with a file that is too large', async () => {
    app.capabilities.documentPicker.results.enqueue({status: 'tooLarge'});
    await pressText('Choose Excel or CSV file');
    expect(await screen.findByText(/Split it into files/)).toBeOnTheScreen();
  });
});

describe('the export screen', () => {
  it('shares CSV offline, and says that Excel needs network', async () => {
    const {sharing, files} = app.capabilities;
    app.connectivity.setOnline(false);
    await pressText('Export');
    await pressText(/stock by colour/);
    await pressText('Share as Excel');
    await screen.findByText(/This needs network/);
    await pressText('Share as CSV');
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    const [{uri, fileName}] = sharing.sharedFiles;
    expect(fileName).toMatch(/^Stock \d{4}-\d\d-\d\d\.csv$/);
    expect(await files.readText(uri)).toContain(
      '8012,Twill,,,,100,m,20,12,1200',
    );
  });
});
