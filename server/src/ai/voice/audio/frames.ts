/** Omits an incomplete last frame. */
export function splitIntoFrames(
  samples: Float32Array,
  frameLength: number,
): Float32Array[] {
  return Array.from(
    {length: Math.floor(samples.length / frameLength)},
    (_frame, index) =>
      samples.subarray(index * frameLength, (index + 1) * frameLength),
  );
}

/** Returns the standard deviation of `samples`, which ignores a DC offset. */
export function measureLevel(samples: Float32Array): number {
  const mean =
    samples.reduce((sum, sample) => sum + sample, 0) / samples.length;
  return Math.sqrt(
    samples.reduce((sum, sample) => sum + (sample - mean) ** 2, 0) /
      samples.length,
  );
}
