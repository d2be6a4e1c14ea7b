import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {beforeAll, describe, expect, it} from 'vitest';
import {
  MAX_LABEL_TEXT_LENGTH,
  MAX_PHOTO_BYTES,
} from '../../src/schemas/fabricPhoto.js';
import {
  signUpMember,
  signUpOwner,
  useTestServer,
} from '../support/testServer.js';

const HANG_TAG = {
  code: 'HX-2301',
  name: 'Stretch Poplin',
  composition: [
    {fibre: 'cotton', percent: 97},
    {fibre: 'spandex', percent: 3},
  ],
  yarnCount: '40 × 40',
  density: '133 × 72',
  widthCm: 147.3,
  gsm: 125,
};

const server = useTestServer();
const hangTag = readFixture('hang-tag.jpg');
let owner;
beforeAll(async () => {
  owner = await signUpOwner(server);
});

function readFixture(fileName) {
  return readFileSync(
    new URL(`../fixtures/label/${fileName}`, import.meta.url),
  );
}

function createBlankPng(width, height) {
  return sharp({create: {width, height, channels: 3, background: 'white'}})
    .png({compressionLevel: 1})
    .toBuffer();
}

function postPhoto(photo, contentType = 'image/jpeg') {
  return owner.http.post('/ai/fabric-photo').type(contentType).send(photo);
}

function postText(text, client = owner) {
  return client.http.post('/ai/fabric-photo').send({text});
}

describe('a photo', () => {
  it('reads a tilted, unevenly lit English hang tag', async () => {
    const {body} = await postPhoto(hangTag).expect(200);
    expect(body).toMatchObject(HANG_TAG);
  });

  it('reads a ruled Chinese swatch card', async () => {
    const {body} = await postPhoto(readFixture('swatch-card.png'), 'image/png');
    expect(body).toMatchObject({
      code: '8012',
      name: '弹力汗布',
      composition: [
        {fibre: 'cotton', percent: 95},
        {fibre: 'spandex', percent: 5},
      ],
      widthCm: 180,
      gsm: 220,
    });
  });

  it('reads a white-on-black roll label with a weight per metre', async () => {
    const {body} = await postPhoto(readFixture('roll-label.jpg'));
    expect(body).toMatchObject({
      composition: [
        {fibre: 'polyester', percent: 80},
        {fibre: 'viscose', percent: 20},
      ],
      widthCm: 150,
      gsm: 200,
      code: null,
    });
  });

  it('applies an EXIF orientation that rotates and mirrors', async () => {
    const transposed = await sharp(hangTag)
      .flop()
      .rotate(270)
      .withMetadata({orientation: 5})
      .toBuffer();
    expect((await postPhoto(transposed)).body).toMatchObject(HANG_TAG);
  });

  it.each([90, 180])(
    'reads a tag that is rotated by %d degrees',
    async angle => {
      const rotated = await sharp(hangTag).rotate(angle).toBuffer();
      expect((await postPhoto(rotated)).body).toMatchObject(HANG_TAG);
    },
  );

  it('finds no label on bare cloth', async () => {
    const {body} = await postPhoto(readFixture('bare-cloth.jpg')).expect(200);
    expect(body).toEqual({
      text: '',
      composition: null,
      widthCm: null,
      gsm: null,
      yarnCount: null,
      density: null,
      name: null,
      code: null,
    });
  });

  it.each([
    [1, 1],
    [1, 30_000],
    [30_000, 1],
  ])('finds no label in %d × %d pixels', async (width, height) => {
    const {body} = await postPhoto(
      await createBlankPng(width, height),
      'image/png',
    ).expect(200);
    expect(body.text).toBe('');
  });
});

describe('an invalid body', () => {
  it.each([
    ['hang-tag.jpg', 0.001, 'image/jpeg'],
    ['hang-tag.jpg', 0.9, 'image/jpeg'],
    ['swatch-card.png', 0.5, 'image/png'],
  ])(
    'rejects %s truncated to %d of its length',
    async (fileName, fraction, contentType) => {
      const photo = readFixture(fileName);
      const {body} = await postPhoto(
        photo.subarray(0, photo.length * fraction),
        contentType,
      ).expect(422);
      expect(body.error).toMatchObject({
        code: 'unreadableFile',
        details: {reason: 'corruptImage'},
      });
    },
  );

  it.each([
    '',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ])('rejects %j sent as a JPEG', async content => {
    const {body} = await postPhoto(Buffer.from(content)).expect(422);
    expect(body.error.details).toEqual({reason: 'unsupportedFormat'});
  });

  it('rejects more than 50 megapixels', async () => {
    const {body} = await postPhoto(
      await createBlankPng(10_000, 5001),
      'image/png',
    ).expect(413);
    expect(body.error.details).toEqual({
      reason: 'tooManyPixels',
      limit: 50_000_000,
    });
  });

  it('rejects more than 10 MB', async () => {
    const {body} = await postPhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1)).expect(
      413,
    );
    expect(body.error.code).toBe('limitExceeded');
  });

  it('rejects another content type', async () => {
    const {body} = await postPhoto(hangTag, 'image/gif').expect(415);
    expect(body.error.code).toBe('unsupportedMediaType');
  });

  it.each([
    ['missing', undefined],
    ['overlong', 'a'.repeat(MAX_LABEL_TEXT_LENGTH + 1)],
  ])('rejects %s text', async (_description, text) => {
    const {body} = await postText(text).expect(422);
    expect(body.error.code).toBe('invalidRequest');
  });
});

it('parses submitted text', async () => {
  const {body} = await postText('180G/Y 56"').expect(200);
  expect(body).toMatchObject({text: '180G/Y 56"', widthCm: 142.2, gsm: 138.4});
});

it('refuses a role that cannot edit products', async () => {
  const {body} = await postText(
    '100%C',
    await signUpMember(server, owner, 'sales'),
  ).expect(403);
  expect(body.error.code).toBe('forbidden');
});
