import {screen, waitFor} from '@testing-library/react-native';
import {
  getProductDetails,
  updateProduct,
} from '../../src/services/products/product.service';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {addProduct} from '../support/records';

let owner;
let productId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  productId = await addProduct(owner);
  await openAppAs(owner);
  await pressLabel('More');
  await pressText('Products');
});

it('shows an empty name beside its field', async () => {
  await pressLabel('New product');
  await fillField('Code', '4510');
  await pressText('Save');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

it('names the product that already has the code', async () => {
  await pressLabel('New product');
  await fillField('Name', 'Poplin');
  await fillField('Code', '8012');
  await pressText('Save');
  expect(
    await screen.findByText('Twill already has this code.'),
  ).toBeOnTheScreen();
});

it('takes an opening stock for each colour', async () => {
  await pressLabel('New product');
  await fillField('Name', 'Poplin');
  await fillField('Code', '4510');
  await fillField('Colours', 'White，Sky');
  await fillField('Opening stock, White', '40');
  await fillField('Opening stock, Sky', '2.5');
  await pressText('Save');
  expect(await screen.findByText('42.5 m')).toBeOnTheScreen();
});

it('asks before discarding input', async () => {
  await pressLabel('New product');
  await fillField('Name', 'Poplin');
  await pressLabel('Back');
  expect(
    await screen.findByText('Discard what you entered?'),
  ).toBeOnTheScreen();
});

it('hides an archived product from the list', async () => {
  await pressText('Twill 8012');
  await pressText('Archive');
  await screen.findByText('Restore');
  await pressLabel('Back');
  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

it("keeps another phone's edit that arrived while the form was open", async () => {
  await pressText('Twill 8012');
  await fillField('Name', 'Heavy twill');
  await owner.runCommand(updateProduct, {
    id: productId,
    composition: '100% cotton',
    archived: true,
  });
  await owner.syncChanges();
  await screen.findByText('Restore');

  await pressText('Save');

  await waitFor(async () => {
    await owner.syncChanges();
    const {product} = await owner.runQuery(getProductDetails, productId);
    expect(product).toMatchObject({
      name: 'Heavy twill',
      composition: '100% cotton',
    });
  });
});
