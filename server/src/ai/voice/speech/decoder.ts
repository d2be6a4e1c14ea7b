import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import createSoundSwallower, {
  type Config,
  type Decoder,
  type Segment,
} from 'soundswallower';
import type {MonoAudio} from '../audio/decodeAudio.js';
import {estimatePitch} from '../audio/estimatePitch.js';
import {compileDictionary, compileGrammar} from './compileGrammar.js';
import {LANGUAGE_WEIGHT} from './phrases.js';
import type {Vocabulary} from './vocabulary.js';

const MODEL_DIRECTORY_URL = new URL(
  'model/en-us',
  import.meta.resolve('soundswallower'),
);

const SEARCH_CONFIG = {
  bestpath: false,
  // The grammar lists its own pauses and pronunciations.
  fsgusefiller: false,
  fsgusealtpron: false,
  // Frames per second, and Gaussians scored per state.
  frate: 85,
  topn: 8,
  // Search width: the beams for states, phones and words, and the number of active models in a frame.
  beam: 1e-42,
  pbeam: 1e-30,
  wbeam: 1e-36,
  maxhmmpf: 3000,
  lw: LANGUAGE_WEIGHT,
  // The penalty for inserting a word or a pause.
  wip: 0.5,
};

// The band that the acoustic model was trained on.
const LOWER_FREQUENCY_HZ = 130;
const UPPER_FREQUENCY_HZ = 3700;
const HIGH_PITCH_HZ = 160;
const HIGH_PITCH_WARP_FACTOR = 1.12;
const LOW_PITCH_WARP_FACTOR = 0.95;

/**
 * Each decoder has its own WebAssembly instance, so that discarding it also discards leaked or corrupted memory. The
 * instance installs an `uncaughtException` listener, which would keep it from being garbage-collected.
 */
export async function createDecoder(config: Config = {}): Promise<Decoder> {
  const listenerCount = process.listenerCount('uncaughtException');
  const instance = await createSoundSwallower();
  for (const listener of process
    .listeners('uncaughtException')
    .slice(listenerCount)) {
    process.off('uncaughtException', listener);
  }
  const decoder: Decoder = new instance.Decoder({
    hmm: fileURLToPath(MODEL_DIRECTORY_URL),
    loglevel: 'FATAL',
    ...config,
  });
  await decoder.initialize();
  return decoder;
}

/** The decoder reads a finite-state grammar only from a file. */
export async function createOrderDecoder(
  vocabulary: Vocabulary,
): Promise<Decoder> {
  const directory = await mkdtemp(join(tmpdir(), 'weftbook-grammar-'));
  const dictionaryPath = join(directory, 'order.dict');
  const grammarPath = join(directory, 'order.fsg');
  try {
    await writeFile(dictionaryPath, compileDictionary(vocabulary));
    await writeFile(grammarPath, compileGrammar(vocabulary));
    return await createDecoder({
      ...SEARCH_CONFIG,
      dict: dictionaryPath,
      fsg: grammarPath,
    });
  } finally {
    await rm(directory, {recursive: true});
  }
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
      : LOW_PITCH_WARP_FACTOR;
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
