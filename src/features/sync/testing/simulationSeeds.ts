/** `SIMULATION_SEEDS` is a comma-separated list of integers. */
export const SIMULATION_SEEDS = (process.env.SIMULATION_SEEDS ?? '1').split(',').map(Number);
