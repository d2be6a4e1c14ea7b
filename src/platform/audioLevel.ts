const SILENCE_DECIBELS = -60;

/** Maps `decibels` (dBFS) linearly to the range of `RecordingProgress.level`. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
