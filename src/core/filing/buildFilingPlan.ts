import type { SenderHistory } from '../extraction/history/findSenderHistory';
import {
  resolveDocumentDate,
  resolveProperties,
  resolveTitle,
  resolveTotal,
  type ValueInputs,
} from '../extraction/resolveValues';
import type { Filing } from '../model/filing';
import type { PropertyDefinition, PropertyValue } from '../model/property';
import { formatFileName } from '../vault/formatFileName';
import { resolveAttachmentDirectory } from '../vault/resolveVaultSettings';
import { listFormDefinitions, type FormInputs } from './listFormDefinitions';

export interface FilingPlanInputs extends ValueInputs, FormInputs {
  fileNamePattern: string;
  /** The title of a document without text. */
  fallbackTitle: string;
  now: Date;
  /** The sender's history with the years in its directories moved to `documentDate`. */
  findHistoryForDate(documentDate: string): SenderHistory | null;
}

interface PlanDirectories {
  pdfDirectory: string;
  noteDirectory: string;
  /** True when the user chose it, for this document or an earlier one. */
  isPdfDirectoryChosen: boolean;
  isNoteDirectoryChosen: boolean;
}

/** Everything that Review shows and Save writes, before a name collision adds its suffix. */
export interface FilingPlan extends PlanDirectories {
  title: string;
  titleAlternatives: string[];
  /** `YYYY-MM-DD`. */
  documentDate: string;
  fileName: string;
  definitions: PropertyDefinition[];
  properties: PropertyValue[];
  total: Filing['total'];
}

function resolveForm(
  inputs: FilingPlanInputs,
  title: string,
  noteName: string,
): Pick<FilingPlan, 'definitions' | 'properties'> {
  const definitions = listFormDefinitions(inputs, { noteName, now: inputs.now });
  const properties = resolveProperties(definitions, { ...inputs, title }).filter(
    ({ isFound }, index) => isFound || !definitions[index].isOptional,
  );
  return { definitions, properties };
}

function resolveDirectories(
  { edits, vaultSettings }: FilingPlanInputs,
  history: SenderHistory | null,
): PlanDirectories {
  const chosenNoteDirectory = edits.noteDirectory ?? history?.noteDirectory ?? null;
  const chosenPdfDirectory = edits.pdfDirectory ?? history?.pdfDirectory ?? null;
  const noteDirectory = chosenNoteDirectory ?? vaultSettings.noteDirectory;
  return {
    noteDirectory,
    pdfDirectory: vaultSettings.isVault
      ? (chosenPdfDirectory ?? resolveAttachmentDirectory(vaultSettings, noteDirectory))
      : noteDirectory,
    isPdfDirectoryChosen: chosenPdfDirectory !== null,
    isNoteDirectoryChosen: chosenNoteDirectory !== null || vaultSettings.isNoteDirectoryLastUsed,
  };
}

export function buildFilingPlan(inputs: FilingPlanInputs): FilingPlan {
  const { title: resolvedTitle, alternatives } = resolveTitle(inputs);
  const title = resolvedTitle ?? inputs.fallbackTitle;
  // The file name takes its date from the form, whose defaults can in turn contain the file name.
  const preliminaryForm = resolveForm(inputs, title, title);
  const documentDate = resolveDocumentDate(preliminaryForm.properties, inputs) ?? inputs.scanDate;
  const fileName =
    inputs.edits.fileName ?? formatFileName(inputs.fileNamePattern, { title, date: documentDate });
  const form = resolveForm(inputs, title, fileName);
  return {
    title,
    titleAlternatives: alternatives,
    documentDate,
    fileName,
    ...resolveDirectories(inputs, inputs.history && inputs.findHistoryForDate(documentDate)),
    ...form,
    total: resolveTotal(form.properties, inputs),
  };
}
