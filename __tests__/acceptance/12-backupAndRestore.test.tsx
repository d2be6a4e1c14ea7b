import {screen} from '@testing-library/react-native';
import {auditEntryTable} from '../../src/database/schema/local';
import {openAppAs, pressLabel, pressText, quitApp} from '../support/app';
import {typeOrder} from '../support/orderForm';
import {createOwnerPhone} from '../support/phones';
import {addCustomer, addProduct} from '../support/records';
import {openSetting, runOnInstallation} from '../sync/screenSupport';
import {readAllRecords} from '../sync/support';

async function readBooks(workspace) {
  return {
    ...(await readAllRecords(workspace)),
    auditEntry: await workspace.database.read(({db}) =>
      db.select().from(auditEntryTable).orderBy(auditEntryTable.sequence),
    ),
  };
}

it('acceptance check 12: after a backup and a reinstall, all records and the audit log return', async () => {
  const owner = await createOwnerPhone();
  await addProduct(owner);
  await addCustomer(owner);
  const firstInstallation = await openAppAs(owner);
  await typeOrder();
  await pressText('Save');
  await screen.findByText('S-A2-00001');
  await pressLabel('Back');

  await openSetting('Backup and restore');
  await pressText('Back up now');
  expect(await screen.findByText('Backed up and verified')).toBeOnTheScreen();
  await quitApp();

  const secondInstallation = await openAppAs(owner);
  await openSetting('Audit log');
  await pressText('Made a sale');
  expect(await screen.findByText('Open S-A2-00001 · Lin')).toBeOnTheScreen();
  await quitApp();

  expect(await runOnInstallation(secondInstallation, owner, readBooks)).toEqual(
    await runOnInstallation(firstInstallation, owner, readBooks),
  );
});
