/** The upper median, or 0 when `values` is empty. */
export function computeMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(values.length / 2)] ?? 0;
}
