/** The upper median, or 0 when `values` is empty. */
export function computeMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[values.length >> 1] ?? 0;
}
