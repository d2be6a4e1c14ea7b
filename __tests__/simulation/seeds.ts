/** Returns the seeds 1 to `SIMULATION_RUNS`, or to `defaultCount` when that variable is unset. */
export function listSeeds(defaultCount) {
  return Array.from(
    {length: Number(process.env.SIMULATION_RUNS ?? defaultCount)},
    (_, index) => index + 1,
  );
}
