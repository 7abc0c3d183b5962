/** The last frequency rank of each band. Rarer lemmas share one more band. */
export const BAND_LIMITS = [100, 300, 600, 1000, 1500, 2200, 3200, 4500, 6500, 10_000, 16_000];
export const BAND_COUNT = BAND_LIMITS.length + 1;

export function bandOfRank(rank: number | null): number {
  const band = rank === null ? -1 : BAND_LIMITS.findIndex((limit) => rank <= limit);
  return band === -1 ? BAND_LIMITS.length : band;
}
