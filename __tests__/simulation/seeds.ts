/** Returns `SIMULATION_RUNS` consecutive seeds from `SIMULATION_FIRST_SEED`, or `defaultCount` seeds from 1. */
export function listSeeds(defaultCount) {
  const {SIMULATION_RUNS = defaultCount, SIMULATION_FIRST_SEED = 1} =
    process.env;
  return Array.from(
    {length: Number(SIMULATION_RUNS)},
    (_, index) => Number(SIMULATION_FIRST_SEED) + index,
  );
}
