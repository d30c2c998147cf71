import type { ZodType } from 'zod';

/** A schema change other than a new optional field raises this, with a migration below. */
const FORMAT_VERSION = 1;

export function serializeStoredRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Throws when `json` is damaged or has another format version. */
export function parseStoredRecord<Data>(json: string, schema: ZodType<Data>): Data {
  const { formatVersion, data } = JSON.parse(json) as { formatVersion: unknown; data: unknown };
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion ${String(formatVersion)} is not ${FORMAT_VERSION}`);
  }
  return schema.parse(data);
}
