import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, it} from 'vitest';
import {storeMedia} from '../src/services/media/media.service.js';
import {PDF_CONTENT, createImage, putMedia} from './support/mediaFiles.js';
import {
  signUpMember,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const server = useTestServer();
let owner;
let members;
beforeAll(async () => {
  owner = await signUpOwner(server);
  members = [
    owner,
    await signUpMember(server, owner, 'sales'),
    await signUpMember(server, owner, 'plant'),
  ];
});

const listStatusesByRole = sendRequest =>
  Promise.all(members.map(async member => (await sendRequest(member)).status));

it.each(['jpeg', 'png'])('returns a stored %s image', async format => {
  const content = await createImage(format);
  await putMedia(owner, `photo.${format}`, content, `image/${format}`).expect(
    204,
  );
  const response = await owner.http.get(`/media/photo.${format}`);
  expect([response.type, response.body]).toEqual([`image/${format}`, content]);
});

it('accepts the same upload repeatedly', async () => {
  const responses = await Promise.all(
    Array.from({length: 3}, () => putMedia(owner, 'repeated')),
  );
  expect(responses.map(response => response.status)).toEqual([204, 204, 204]);
});

it('keeps the first content of a key', async () => {
  await putMedia(owner, 'immutable');
  await putMedia(owner, 'immutable', Buffer.from('%PDF-1.7')).expect(409);
  expect((await owner.http.get('/media/immutable')).body).toEqual(PDF_CONTENT);
});

it('answers 404 for an unknown key', async () => {
  await owner.http.get('/media/unknown').expect(404);
});

describe.each([
  ['photo-', [204, 403, 403], [200, 200, 200]],
  ['statement-', [204, 204, 403], [200, 200, 403]],
  ['signature-', [403, 403, 403], [200, 200, 403]],
  ['supplierStatement-', [204, 403, 403], [200, 403, 403]],
  ['supplierSignature-', [403, 403, 403], [200, 403, 403]],
])(
  'for owner, sales and plant, a %s key',
  (prefix, expectedPutStatuses, expectedGetStatuses) => {
    it(`answers PUT with ${expectedPutStatuses}`, async () => {
      const statuses = await listStatusesByRole(member =>
        putMedia(member, prefix + randomUUID()),
      );
      expect(statuses).toEqual(expectedPutStatuses);
    });

    it(`answers GET with ${expectedGetStatuses}`, async () => {
      const key = prefix + randomUUID();
      await storeMedia(server.context.database, owner.shopId, key, {
        contentType: 'application/pdf',
        content: PDF_CONTENT,
      });
      const statuses = await listStatusesByRole(member =>
        member.http.get(`/media/${key}`),
      );
      expect(statuses).toEqual(expectedGetStatuses);
    });
  },
);

describe('an upload', () => {
  it('of exactly 10 MB is accepted', async () => {
    await putMedia(
      owner,
      'largest',
      Buffer.alloc(TEN_MEGABYTES, PDF_CONTENT),
    ).expect(204);
  });

  it('over 10 MB is refused with the limit', async () => {
    const response = await putMedia(
      owner,
      'refused',
      Buffer.alloc(TEN_MEGABYTES + 1, PDF_CONTENT),
    ).expect(413);
    expect(response.body.error.details).toEqual({limit: TEN_MEGABYTES});
  });

  it('over 50 megapixels is refused with the limit', async () => {
    const content = await createImage('png', 10_000, 5001);
    const response = await putMedia(
      owner,
      'refused',
      content,
      'image/png',
    ).expect(413);
    expect(response.body.error.details).toEqual({limit: 50_000_000});
  });

  it('of another content type is refused', async () => {
    await putMedia(
      owner,
      'refused',
      Buffer.from('<svg/>'),
      'image/svg+xml',
    ).expect(415);
  });

  it.each([
    ['is empty', Buffer.alloc(0)],
    ['has another format than its content type', PDF_CONTENT],
    ['has a corrupt image header', Buffer.from('ffd8ff0000', 'hex')],
  ])('that %s is refused', async (_description, content) => {
    const response = await putMedia(owner, 'refused', content, 'image/jpeg');
    expect(response.body.error.code).toBe('unreadableFile');
  });

  it.each(['.hidden', 'a%2Fb', 'a%00', 'k'.repeat(121)])(
    'with the key %s is refused',
    async key => {
      await putMedia(owner, key).expect(422);
    },
  );
});
