/** Keeps 4 decimals, so that `value` prints briefly and without an exponent, which PDF lacks. */
export function roundNumber(value: number): number {
  return Math.round(value * 1e4) / 1e4;
}
