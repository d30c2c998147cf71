import type { PropertyValue } from '../../src/core/model/property';

export function getValuesByKey(properties: Pick<PropertyValue, 'key' | 'value'>[]) {
  return Object.fromEntries(properties.map(({ key, value }) => [key, value]));
}
