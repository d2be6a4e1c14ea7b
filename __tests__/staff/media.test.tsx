import {readFileSync} from 'node:fs';
import {act, screen} from '@testing-library/react-native';
import {
  launchApp,
  openAppAs,
  pressLabel,
  pressText,
  quitApp,
} from '../support/app';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addProduct} from '../support/records';

const PHOTO = new Uint8Array(readFileSync('src/assets/logo.png'));

async function openPhotoSheet() {
  const owner = await createOwnerPhone();
  await addProduct(owner);
  const dependencies = await openAppAs(owner);
  await pressLabel('More');
  await pressText('Products');
  await pressText('Twill 8012');
  await pressText('Add a picture');
  return {owner, dependencies};
}

it("uploads an offline photo after a restart, and shows it on a salesperson's phone", async () => {
  const {owner, dependencies} = await openPhotoSheet();
  const {connectivity, capabilities} = dependencies;
  await act(async () => connectivity.setOnline(false));
  capabilities.imagePicker.results.enqueue({
    status: 'picked',
    file: capabilities.files.createFile(PHOTO, 'image/png'),
  });
  await pressText('Choose from gallery');
  await screen.findByText('Tap to change');
  await pressText('Save');
  await screen.findByText('Saved');
  await quitApp();

  connectivity.setOnline(true);
  await launchApp(dependencies);
  await screen.findByText('Synced');
  await quitApp();

  const {
    capabilities: {files},
  } = await openAppAs(await createStaffPhone(owner, 'sales'));
  await pressLabel('More');
  await pressText('Products');
  const image = await screen.findByLabelText('Photo');
  expect(
    Buffer.compare(await files.readBytes(image.props.source.uri), PHOTO),
  ).toBe(0);
});

it('offers the system settings when the camera is denied', async () => {
  const {capabilities} = (await openPhotoSheet()).dependencies;
  capabilities.imagePicker.results.enqueue({status: 'denied'});
  await pressText('Take a photo');
  await pressText('Open settings');
  expect(capabilities.systemSettings.openCount).toBe(1);
});
