import {fileURLToPath} from 'node:url';
import createSoundSwallower, {type Decoder, type Segment} from 'soundswallower';
import type {MonoAudio} from '../audio/decodeAudio.js';
import {estimatePitch} from '../audio/estimatePitch.js';

const DECODER_CONFIG = {
  hmm: fileURLToPath(
    new URL('model/en-us', import.meta.resolve('soundswallower')),
  ),
  loglevel: 'FATAL',
  // Scores every acoustic state, so that word scores do not depend on the grammar.
  compallsen: true,
  bestpath: false,
  // Search width: the beams for states, phones and words, and the number of active models in a frame.
  beam: 1e-44,
  pbeam: 1e-38,
  wbeam: 1e-24,
  maxhmmpf: 2000,
  // Penalties for inserting a word, a pause and a noise.
  wip: 0.2,
  silprob: 0.05,
  fillprob: 1e-12,
};

/** The band that the acoustic model was trained on. */
const LOWER_FREQUENCY_HZ = 130;
const UPPER_FREQUENCY_HZ = 3700;
const HIGH_PITCH_HZ = 160;
const HIGH_PITCH_WARP_FACTOR = 1.13;

/**
 * Each decoder has its own WebAssembly instance, so that discarding it also discards leaked or corrupted memory. The
 * instance installs an `uncaughtException` listener, which would keep it from being garbage-collected.
 */
export async function createDecoder(): Promise<Decoder> {
  const listenerCount = process.listenerCount('uncaughtException');
  const instance = await createSoundSwallower();
  for (const listener of process
    .listeners('uncaughtException')
    .slice(listenerCount)) {
    process.off('uncaughtException', listener);
  }
  const decoder: Decoder = new instance.Decoder(DECODER_CONFIG);
  await decoder.initialize();
  return decoder;
}

/** A high voice comes from a short vocal tract with higher formants, so the filter bank is stretched to match. */
async function adaptToSpeaker(
  decoder: Decoder,
  audio: MonoAudio,
): Promise<void> {
  const maxWarpFactor = audio.sampleRate / 2 / UPPER_FREQUENCY_HZ;
  const warpFactor =
    estimatePitch(audio) > HIGH_PITCH_HZ
      ? Math.min(HIGH_PITCH_WARP_FACTOR, maxWarpFactor)
      : 1;
  decoder.set_config('samprate', audio.sampleRate);
  decoder.set_config('lowerf', LOWER_FREQUENCY_HZ * warpFactor);
  decoder.set_config('upperf', UPPER_FREQUENCY_HZ * warpFactor);
  decoder.set_config('warp_params', String(warpFactor));
  await decoder.reinitialize_audio();
}

function readSegments(decoder: Decoder): Segment[] | undefined {
  return decoder.get_text() ? decoder.get_alignment().w : undefined;
}

export async function decodeSegments(
  decoder: Decoder,
  audio: MonoAudio,
): Promise<Segment[]> {
  await adaptToSpeaker(decoder, audio);
  decoder.start();
  decoder.process_audio(audio.samples, false, true);
  const partialSegments = readSegments(decoder);
  decoder.stop();
  // There is no final result when every path that completes the grammar was pruned.
  return readSegments(decoder) ?? partialSegments ?? [];
}
