/** A unique id of lower-case letters and digits. Ids sort by creation time. */
export function createId(): string {
  const timestamp = Date.now().toString(36).padStart(9, '0');
  const randomSuffix = Math.random().toString(36).slice(2, 10).padEnd(8, '0');
  return timestamp + randomSuffix;
}

export function compareNewestFirst(first: { id: string }, second: { id: string }): number {
  return first.id < second.id ? 1 : -1;
}
