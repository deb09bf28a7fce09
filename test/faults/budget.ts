/** Fixed by default. `FAULT_SCALE` multiplies the runs and `FAULT_SEED` picks other ones. */
export function runs(usual) {
    return { seed: Number(process.env.FAULT_SEED ?? 1), numRuns: usual * Number(process.env.FAULT_SCALE ?? 1) };
}

export const NO_TIMEOUT = 0;
