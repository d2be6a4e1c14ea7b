import decodeAac, {type AudioData} from '@audio/decode-aac';
import decodeWav from '@audio/decode-wav';
import {ApiError} from '../../../errors.js';
import {MAX_AUDIO_SECONDS} from '../../../schemas/voiceOrder.js';
import {createDurationError, createUnreadableError} from './audioErrors.js';
import {validateMp4Container, validateWavContainer} from './containers.js';

export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

/** The acoustic model needs frequencies up to 3,700 Hz. */
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 192_000;
/** A recorder that is stopped at the limit overshoots it by its buffer. */
const DURATION_TOLERANCE_SECONDS = 0.5;

async function decodeContainer(content: Buffer): Promise<AudioData> {
  if (content.toString('latin1', 0, 4) === 'RIFF') {
    validateWavContainer(content);
    return decodeWav(content);
  }
  if (content.toString('latin1', 4, 8) === 'ftyp') {
    validateMp4Container(content);
    return decodeAac(content);
  }
  throw createUnreadableError(
    'invalidAudio',
    'body is neither a WAV nor an MP4 file',
  );
}

function mixChannels(channels: Float32Array[]): Float32Array {
  return new Float32Array(channels[0]?.length ?? 0).map(
    (_sample, index) =>
      channels.reduce((sum, channel) => sum + (channel[index] ?? 0), 0) /
      channels.length,
  );
}

export async function decodeAudio(content: Uint8Array): Promise<MonoAudio> {
  const {channelData, sampleRate} = await decodeContainer(
    Buffer.from(content),
  ).catch((error: unknown) => {
    throw error instanceof ApiError
      ? error
      : createUnreadableError('invalidAudio', 'audio cannot be decoded');
  });
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw createUnreadableError(
      'invalidAudio',
      `audio must have samples at ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz`,
    );
  }
  if (
    (channelData[0]?.length ?? 0) / sampleRate >
    MAX_AUDIO_SECONDS + DURATION_TOLERANCE_SECONDS
  ) {
    throw createDurationError();
  }
  const samples = mixChannels(channelData);
  if (!samples.every(Number.isFinite)) {
    throw createUnreadableError('invalidAudio', 'audio samples must be finite');
  }
  return {samples, sampleRate};
}
