import {readFileSync} from 'node:fs';
import {act, screen} from '@testing-library/react-native';
import {
  createFakeLabelReader,
  createFakeOrderRecognizer,
} from '../../dev/fakes/recognition';
import {createRemoteServices} from '../../src/api/remoteServices';
import {AppError} from '../../src/domain/errors';
import {
  fillField,
  installApp,
  openAppAs,
  pressLabel,
  pressText,
} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {addCustomer, addProduct} from '../support/records';

let owner;

beforeAll(async () => {
  owner = await createOwnerPhone();
  await addProduct(owner, {colours: ['Navy', 'Khaki']});
  await addProduct(owner, {name: '府绸', code: '4510', colours: ['白色']});
  for (const name of ['Lin Garments', 'Lin Trading', '王姐']) {
    await addCustomer(owner, {name});
  }
});

function installWithFakes(fakes = {}) {
  return installApp({
    createRemoteServices: client => ({
      ...createRemoteServices(client),
      ...fakes,
    }),
  });
}

describe('voice order', () => {
  async function openVoiceSheet(dependencies = installApp()) {
    await openAppAs(owner, dependencies);
    await pressLabel('Sales');
    await pressLabel('New order');
    await pressLabel('Say an order');
    return dependencies;
  }

  async function typeSentence(sentence) {
    await pressText('Cancel and type');
    await fillField('Order in one sentence', sentence);
    await pressText('Read this sentence');
  }

  function enqueueRecording({capabilities: {recorder, files}}) {
    recorder.stopResults.enqueue({
      status: 'recorded',
      file: files.createFile(Uint8Array.of(1, 2, 3), 'audio/mp4'),
    });
  }

  it('fills the order from a dictated Chinese sentence', async () => {
    await openVoiceSheet();
    await typeSentence('给王姐开两百五十码白色府绸八块五一码');
    expect(await screen.findByLabelText('Total ¥2,125.00')).toBeOnTheScreen();
  });

  it('asks when two customers match', async () => {
    await openVoiceSheet();
    await typeSentence('Lin, 30 metres navy twill at 22');
    await screen.findByText('Which customer?');
    await pressText('Lin Trading');
    await pressText('Fill in the order');
    expect(
      await screen.findByLabelText('Customer: Lin Trading'),
    ).toBeOnTheScreen();
  });

  it('says that it needs network', async () => {
    const {connectivity} = await openVoiceSheet();
    await act(async () => connectivity.setOnline(false));
    await typeSentence('30 metres navy twill');
    expect(await screen.findByText(/needs network/)).toBeOnTheScreen();
  });

  it('sends the same recording again after a timeout', async () => {
    const orderRecognizer = createFakeOrderRecognizer([
      new AppError('timeout'),
      {transcript: 'hello', draft: null},
    ]);
    enqueueRecording(await openVoiceSheet(installWithFakes({orderRecognizer})));
    await pressText('Stop and read');
    await pressText('Try again');
    await screen.findByText(/did not sound like an order/);
    expect(orderRecognizer.requests[1]).toEqual(orderRecognizer.requests[0]);
  });

  it("stops recording before the server's limit", async () => {
    const {recorder} = (await openVoiceSheet()).capabilities;
    await screen.findByText('Stop and read');
    await act(async () =>
      recorder.emitProgress({level: 0, durationMs: 29_000}),
    );
    expect(recorder.isRecording).toBe(false);
  });

  it('turns the microphone off when the sheet closes', async () => {
    const {recorder} = (await openVoiceSheet()).capabilities;
    await screen.findByText('Stop and read');
    await pressLabel('Close');
    expect(recorder.isRecording).toBe(false);
  });

  it('offers the system settings when the microphone is denied', async () => {
    const dependencies = installApp();
    dependencies.capabilities.recorder.startResults.enqueue({status: 'denied'});
    await openVoiceSheet(dependencies);
    await pressText('Open settings');
    expect(dependencies.capabilities.systemSettings.openCount).toBe(1);
  });
});

describe('label photo', () => {
  async function takePhoto(fileName, dependencies = installApp()) {
    const {imagePicker, files} = (await openAppAs(owner, dependencies))
      .capabilities;
    const photo = readFileSync(`server/test/fixtures/label/${fileName}`);
    imagePicker.results.enqueue({
      status: 'picked',
      file: files.createFile(photo, 'image/jpeg'),
    });
    await pressLabel('More');
    await pressText('Products');
    await pressLabel('New product');
    await pressText('Recognize from photo');
    await pressText('Take a photo');
  }

  it('suggests the composition of a hang tag', async () => {
    await takePhoto('hang-tag.jpg');
    await screen.findByText(/Filled in from the label/);
    expect(screen.getByLabelText('Composition')).toHaveDisplayValue(
      '97% cotton 3% spandex',
    );
  });

  it("makes the photo the product's", async () => {
    await takePhoto('hang-tag.jpg');
    expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
  });

  it('does not guess from bare cloth', async () => {
    await takePhoto('bare-cloth.jpg');
    expect(await screen.findByText(/No label found/)).toBeOnTheScreen();
  });

  it('keeps the photo for a retry after a timeout', async () => {
    const label = {
      text: '200 gsm',
      gsm: 200,
      name: null,
      code: null,
      composition: null,
      widthCm: null,
      yarnCount: null,
      density: null,
    };
    await takePhoto(
      'hang-tag.jpg',
      installWithFakes({
        labelReader: createFakeLabelReader([new AppError('timeout'), label]),
      }),
    );
    await pressText('Try again');
    expect(await screen.findByDisplayValue('200')).toBeOnTheScreen();
  });
});
