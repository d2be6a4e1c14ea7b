import {createUnreadableError} from './audioErrors.js';
import type {MonoAudio} from './decodeAudio.js';
import {measureLevel, splitIntoFrames} from './frames.js';

const FRAME_SECONDS = 0.02;
/** −60 dBFS. */
const SILENCE_LEVEL = 0.001;
/** A frame 36 dB below the loudest one is part of a pause. */
const RELATIVE_PAUSE_LEVEL = 0.016;
const MARGIN_FRAME_COUNT = 10;
const TARGET_LEVEL = 0.2;
const DITHER_AMPLITUDE = 0.0002;

/** The acoustic model has never seen digital silence. The noise is seeded, so equal input gives equal output. */
function addDither(samples: Float32Array): Float32Array {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return samples.map(sample => {
    state = (state * 48_271) % modulus;
    return sample + (state / modulus - 0.5) * 2 * DITHER_AMPLITUDE;
  });
}

/** Shortens pauses, which skew the decoder's cepstral mean, and normalises the level. */
export function extractSpeech({samples, sampleRate}: MonoAudio): MonoAudio {
  const frameLength = Math.round(sampleRate * FRAME_SECONDS);
  const frames = splitIntoFrames(samples, frameLength);
  const levels = frames.map(measureLevel);
  const peakLevel = Math.max(0, ...levels);
  if (peakLevel < SILENCE_LEVEL) {
    throw createUnreadableError('silence', 'audio level is below -60 dBFS');
  }
  const speechFrames = frames.filter((_frame, index) =>
    levels
      .slice(
        Math.max(0, index - MARGIN_FRAME_COUNT),
        index + MARGIN_FRAME_COUNT + 1,
      )
      .some(level => level > peakLevel * RELATIVE_PAUSE_LEVEL),
  );
  const speech = new Float32Array(speechFrames.length * frameLength);
  speechFrames.forEach((frame, index) =>
    speech.set(frame, index * frameLength),
  );
  return {
    samples: addDither(
      speech.map(sample => (sample * TARGET_LEVEL) / peakLevel),
    ),
    sampleRate,
  };
}
