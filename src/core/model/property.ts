import { z } from 'zod';
import type { PageRegion } from './recognition';

export const propertyTypeSchema = z.enum([
  'text',
  'date',
  'datetime',
  'number',
  'tags',
  'list',
  'checkbox',
]);
export type PropertyType = z.infer<typeof propertyTypeSchema>;

/** Dates are `YYYY-MM-DD` and datetimes `YYYY-MM-DDTHH:mm:ss`. Null is an empty value. */
export const propertyDataSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.array(z.string()),
  z.null(),
]);
export type PropertyData = z.infer<typeof propertyDataSchema>;

/** One row of the form, with the template's placeholders already substituted. */
export interface PropertyDefinition {
  key: string;
  type: PropertyType;
  defaultValue: PropertyData;
}

/** In descending precedence. `model` and `rules` rank equally. */
export type ValueSource = 'user' | 'qr' | 'history' | 'model' | 'rules' | 'template';

export interface ValueCandidate {
  value: PropertyData;
  source: ValueSource;
  /** Where the value is printed, or null when it does not come from a page. */
  region: PageRegion | null;
}

export interface PropertyValue extends ValueCandidate {
  key: string;
  type: PropertyType;
  isFound: boolean;
  /** The ISO 4217 code to show beside a monetary amount, otherwise null. */
  currency: string | null;
  /** Other values that the user can choose, best first. */
  alternatives: ValueCandidate[];
}
