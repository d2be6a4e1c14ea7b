import {createRandom} from '../../dev/random';
import {getAgeing} from '../../src/services/finance/ageing.service';
import {createSupplier} from '../../src/services/parties/supplier.service';
import {financeActions} from '../simulation/actions/finance';
import {
  expectCachesToEqualRebuild,
  runRandomActions,
} from '../simulation/runRandomActions';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {createLedger} from './support';

it('syncs a random finance history without a rejection, to the same figures', async () => {
  const random = createRandom(20_270_331);
  const owner = await createOwnerPhone();
  await (await createLedger(owner)).addBill(5000);
  await owner.runCommand(createSupplier, {name: 'Weaver'});
  const sales = await createStaffPhone(owner, 'sales');

  for (const phone of [owner, sales, owner, sales, owner]) {
    await phone.syncChanges();
    await runRandomActions(phone, random, 40, financeActions);
    await phone.syncChanges();
  }
  await sales.syncChanges();

  expect(await sales.runQuery(getAgeing, 'customer')).toEqual(
    await owner.runQuery(getAgeing, 'customer'),
  );
  await expectCachesToEqualRebuild(owner);
});
