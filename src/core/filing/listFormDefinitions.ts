import type { VaultSettings } from '../model/destination';
import type { PropertyDefinition } from '../model/property';
import type { Template, TemplateContext } from '../template/template';
import { definePropertyForKey, listPropertyDefinitions } from '../template/templateProperties';

export interface FormInputs {
  template: Template | null;
  vaultSettings: VaultSettings;
  addedKeys: string[];
  /** `YYYY-MM-DD`. */
  scanDate: string;
}

interface FormDefinition extends PropertyDefinition {
  /** The row is left out unless a value is found or typed. */
  isOptional?: boolean;
}

const PAYMENT_DEFINITIONS: FormDefinition[] = [
  { key: 'payee', type: 'text', defaultValue: null, isOptional: true },
  { key: 'amount', type: 'number', defaultValue: null, isOptional: true },
  { key: 'currency', type: 'text', defaultValue: null, isOptional: true },
];

function listBuiltInDefinitions({ vaultSettings, scanDate }: FormInputs): FormDefinition[] {
  return [
    { key: 'title', type: 'text', defaultValue: null },
    { key: 'date', type: 'date', defaultValue: scanDate },
    ...(vaultSettings.isVault ? PAYMENT_DEFINITIONS : []),
  ];
}

/** The template's properties, or the built-in ones without a template, then the user's own. */
export function listFormDefinitions(
  inputs: FormInputs,
  context: TemplateContext,
): FormDefinition[] {
  const { template, vaultSettings, addedKeys } = inputs;
  const definitions = template
    ? listPropertyDefinitions(template, vaultSettings, context)
    : listBuiltInDefinitions(inputs).filter(
        ({ key, isOptional }) => !(isOptional && addedKeys.includes(key)),
      );
  const addedDefinitions = addedKeys
    .filter((addedKey) => !definitions.some(({ key }) => key === addedKey))
    .map((key) => definePropertyForKey(key, vaultSettings));
  // The Draft's edits are a plain object, in which this key cannot hold a value.
  return [...definitions, ...addedDefinitions].filter(({ key }) => key !== '__proto__');
}
