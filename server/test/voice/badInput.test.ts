import {beforeAll, expect, it} from 'vitest';
import {
  MAX_AUDIO_BYTES,
  MAX_TRANSCRIPT_LENGTH,
} from '../../src/schemas/voiceOrder.js';
import {signUpOwner, useTestServer} from '../support/testServer.js';
import {postAudio, postTranscript, readRecording} from './support.js';

const server = useTestServer();
let owner;

beforeAll(async () => {
  owner = await signUpOwner(server);
});

function readFirstPart(fileName) {
  const content = readRecording(fileName);
  return content.subarray(0, Math.floor(content.length * 0.8));
}

/** Keeps the header of an 8 kHz, 16-bit file, and replaces its samples with zeros. */
function buildSilentWav(durationSeconds) {
  const template = readRecording('noPrice.wav');
  const header = template.subarray(0, template.indexOf('data') + 8);
  const samples = Buffer.alloc(durationSeconds * 16_000);
  header.writeUInt32LE(header.length + samples.length - 8, 4);
  header.writeUInt32LE(samples.length, header.length - 4);
  return Buffer.concat([header, samples]);
}

it.each([
  ['silent AAC', 'silence', 'audio/mp4', readRecording('silence.m4a')],
  ['silent WAV', 'silence', 'audio/wav', buildSilentWav(2)],
  [
    'an MP4 file that lost its index',
    'truncated',
    'audio/mp4',
    readFirstPart('customerLin.m4a'),
  ],
  [
    'an MP4 file that lost its last frames',
    'truncated',
    'audio/mp4',
    readFirstPart('poplinForChen.m4a'),
  ],
  [
    'a WAV file that lost its last samples',
    'truncated',
    'audio/wav',
    readFirstPart('noPrice.wav'),
  ],
  ['a signature alone', 'invalidAudio', 'audio/wav', Buffer.from('RIFF')],
  ['text', 'invalidAudio', 'audio/mp4', Buffer.from('not a recording')],
])(
  'rejects %s with the reason %s',
  async (_description, reason, contentType, content) => {
    const {body} = await postAudio(owner, content, contentType).expect(422);

    expect(body.error).toMatchObject({
      code: 'unreadableFile',
      details: {reason},
    });
  },
);

it('rejects a recording of more than 30 seconds', async () => {
  const {body} = await postAudio(owner, buildSilentWav(31), 'audio/wav').expect(
    413,
  );

  expect(body.error.details).toEqual({reason: 'duration', limit: 30});
});

it('rejects an oversized body', async () => {
  const {body} = await postAudio(
    owner,
    Buffer.alloc(MAX_AUDIO_BYTES + 1),
  ).expect(413);

  expect(body.error.code).toBe('limitExceeded');
});

it.each(['audio/mpeg', 'text/plain', 'image/jpeg'])(
  'rejects the content type %s',
  async contentType => {
    const {body} = await postAudio(
      owner,
      readRecording('customerLin.m4a'),
      contentType,
    ).expect(415);

    expect(body.error.code).toBe('unsupportedMediaType');
  },
);

it.each([
  ['missing', undefined],
  ['blank', ' '],
  ['numeric', 30],
  ['too long', 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1)],
])('rejects a transcript that is %s', async (_description, transcript) => {
  const {body} = await postTranscript(owner, transcript).expect(422);

  expect(body.error.code).toBe('invalidRequest');
});
