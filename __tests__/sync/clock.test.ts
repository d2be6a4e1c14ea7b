import {updateCustomer} from '../../src/services/parties/customer.service';
import {createOwnerPhone} from '../support/phones';
import {addCustomer} from '../support/records';
import {createInterceptedPhone, readRecord, syncPhones} from './support';

const YEAR_MS = 365 * 86_400_000;

let owner;
let phone;
let customerId;
let skewMs;

beforeEach(async () => {
  skewMs = 0;
  owner = await createOwnerPhone();
  customerId = await addCustomer(owner);
  phone = await createInterceptedPhone(owner, {
    getDeviceTime: () => Date.now() + skewMs,
  });
});

const editNote = (editor, note) =>
  editor.runCommand(updateCustomer, {id: customerId, note});
const readNote = async reader =>
  (await readRecord(reader, 'customer', customerId)).note;
const getClockError = () =>
  phone.runQuery(async ({now}) => Math.abs(now - Date.now()));

it.each([YEAR_MS, -YEAR_MS])(
  "follows the server's time when the device is off by %i ms",
  async errorMs => {
    skewMs = errorMs;

    await phone.syncChanges();

    expect(await getClockError()).toBeLessThan(60_000);
  },
);

it('lets the later edit win on a phone whose clock is behind', async () => {
  skewMs = -YEAR_MS;
  await editNote(owner, 'earlier');
  await syncPhones(owner, phone);

  await editNote(phone, 'later');
  await syncPhones(phone, owner);

  expect(await readNote(owner)).toBe('later');
});

it('keeps the order of two offline edits when the clock is set back between them', async () => {
  await editNote(phone, 'earlier');
  skewMs = -YEAR_MS;
  await editNote(phone, 'later');

  await syncPhones(phone, owner);

  expect(await readNote(owner)).toBe('later');
});

it('accepts an edit from the future without letting it win over later ones', async () => {
  skewMs = YEAR_MS;
  await editNote(phone, 'earlier');
  await phone.syncChanges();

  await editNote(owner, 'later');
  await syncPhones(owner, phone);

  expect(await readNote(phone)).toBe('later');
});

it('returns to the present after a command ran with the clock far ahead', async () => {
  skewMs = YEAR_MS;
  await editNote(phone, 'from the future');
  skewMs = 0;

  await phone.syncChanges();

  expect(await getClockError()).toBeLessThan(60_000);
});
