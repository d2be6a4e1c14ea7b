import type {MonoAudio} from './decodeAudio.js';
import {measureLevel, splitIntoFrames} from './frames.js';

const ANALYSIS_SAMPLE_RATE = 4000;
const FRAME_LENGTH = 160;
const MIN_PITCH_HZ = 70;
const MAX_PITCH_HZ = 330;
const MIN_VOICED_CORRELATION = 0.5;

function downsampleAudio(samples: Float32Array, factor: number): Float32Array {
  return new Float32Array(Math.floor(samples.length / factor)).map(
    (_sample, index) =>
      samples
        .subarray(index * factor, (index + 1) * factor)
        .reduce((sum, sample) => sum + sample, 0),
  );
}

function getAutocorrelation(frame: Float32Array, lag: number): number {
  return frame.reduce(
    (sum, sample, index) => sum + sample * (frame[index + lag] ?? 0),
    0,
  );
}

/** Returns null for a frame without a voice. */
function estimateFramePitch(
  frame: Float32Array,
  sampleRate: number,
): number | null {
  let pitchHz = null;
  let maxCorrelation = getAutocorrelation(frame, 0) * MIN_VOICED_CORRELATION;
  for (
    let lag = Math.floor(sampleRate / MAX_PITCH_HZ);
    lag <= sampleRate / MIN_PITCH_HZ;
    lag++
  ) {
    const correlation = getAutocorrelation(frame, lag);
    if (correlation > maxCorrelation) {
      maxCorrelation = correlation;
      pitchHz = sampleRate / lag;
    }
  }
  return pitchHz;
}

/** Returns the median pitch of the louder frames in Hz, or 0 when none is voiced. */
export function estimatePitch(audio: MonoAudio): number {
  const factor = Math.round(audio.sampleRate / ANALYSIS_SAMPLE_RATE);
  const samples = downsampleAudio(audio.samples, factor);
  const meanLevel = measureLevel(samples);
  const pitches = splitIntoFrames(samples, FRAME_LENGTH)
    .filter(frame => measureLevel(frame) > meanLevel)
    .flatMap(
      frame => estimateFramePitch(frame, audio.sampleRate / factor) ?? [],
    )
    .sort((left, right) => left - right);
  return pitches[Math.floor(pitches.length / 2)] ?? 0;
}
