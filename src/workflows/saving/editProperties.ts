import { mapPropertyToField } from '../../core/extraction/mapPropertyToField';
import type { Draft, DraftEdits } from '../../core/model/draft';
import type { PropertyData, PropertyValue } from '../../core/model/property';
import type { Runtime } from '../runtime';
import type { FilingContext } from './loadFilingContext';

/**
 * A title row and the sentence's title are one value. Any other row also confirms the preselected
 * template, which a page that is read later could otherwise replace, together with that row.
 */
export function buildPropertyEdits(
  { edits }: Draft,
  { template, templateFailure }: FilingContext,
  property: PropertyValue,
  value: PropertyData,
): Partial<DraftEdits> {
  if (mapPropertyToField(property) === 'title') return { title: value ? String(value) : undefined };
  const properties = { [property.key]: value };
  const isPreselected = edits.templatePath === undefined && !templateFailure;
  return isPreselected ? { properties, templatePath: template?.path ?? null } : { properties };
}

/** Removes a property that the user added, with the value that they typed for it. */
export function removeAddedProperty(runtime: Runtime, draftId: string, key: string): Promise<void> {
  return runtime.stores.drafts.updateRecord(draftId, (draft) => {
    const addedKeys = draft.edits.addedKeys?.filter((addedKey) => addedKey !== key);
    const properties = { ...draft.edits.properties };
    delete properties[key];
    return { ...draft, edits: { ...draft.edits, addedKeys, properties } };
  });
}
