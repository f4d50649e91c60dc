export const SEED = Number(process.env.FAULT_SEED ?? 1);

const isLongRun = process.env.FAULT_RUN === 'long';
export const SIMULATED_EVENT_COUNT = isLongRun ? 100_000 : 4_000;
export const CRASH_ROUND_COUNT = isLongRun ? 20 : 2;
