import {
  findSenderHistory,
  type SenderHistory,
} from '../../core/extraction/history/findSenderHistory';
import { convertToFailure, hasErrorCode, type Failure } from '../../core/model/appError';
import {
  PLAIN_DIRECTORY_SETTINGS,
  type Destination,
  type VaultSettings,
} from '../../core/model/destination';
import type { Draft } from '../../core/model/draft';
import type { Filing } from '../../core/model/filing';
import type { Template } from '../../core/template/template';
import { resolveVaultSettings } from '../../core/vault/resolveVaultSettings';
import { getParentPath } from '../../core/vault/vaultPath';
import { waitForState } from '../../store/waitForState';
import { getVaultAccess, resolveDestination } from '../destinations/destinationAccess';
import type { Runtime } from '../runtime';
import { readTemplate } from '../vault/readTemplate';
import type { VaultAccess } from '../vault/vaultAccess';
import { analyzePages, type DocumentAnalysis } from './analyzePages';

interface TemplateResult {
  template: Template | null;
  /** Why the selected template could not be read. It blocks saving. */
  templateFailure: Failure | null;
}

/** What a FilingPlan needs from storage and from the vault. */
export interface FilingContext extends TemplateResult {
  analysis: DocumentAnalysis;
  destination: Destination | undefined;
  vaultSettings: VaultSettings;
  /** The Destination's earlier Filings of the Draft's kind. */
  filings: Filing[];
  history: SenderHistory | null;
}

const NO_TEMPLATE: TemplateResult = { template: null, templateFailure: null };

async function loadTemplate(
  vault: VaultAccess,
  { edits }: Draft,
  preselectedPath: string | null,
): Promise<TemplateResult> {
  const { templatePath = preselectedPath } = edits;
  if (templatePath === null) return NO_TEMPLATE;
  try {
    return { template: await readTemplate(vault, templatePath), templateFailure: null };
  } catch (error) {
    const isObsoletePreselection =
      edits.templatePath === undefined && hasErrorCode(error, 'templateMissing');
    return isObsoletePreselection
      ? NO_TEMPLATE
      : { template: null, templateFailure: convertToFailure(error) };
  }
}

export function findLatestFiling(filings: Filing[]): Filing | undefined {
  return filings.reduce<Filing | undefined>(
    (latest, filing) => (latest && latest.savedAt > filing.savedAt ? latest : filing),
    undefined,
  );
}

export function applyLastNoteDirectory(
  settings: VaultSettings,
  latestFiling: Filing | undefined,
): VaultSettings {
  return settings.isNoteDirectoryLastUsed && latestFiling
    ? { ...settings, noteDirectory: getParentPath(latestFiling.notePath) }
    : settings;
}

/** It depends on the Draft's pages, Destination and template choice, and on no other edit. */
export async function loadFilingContext(runtime: Runtime, draft: Draft): Promise<FilingContext> {
  const analysis = await analyzePages(runtime, draft);
  await waitForState(runtime.stores.filings.state, ({ isLoaded }) => isLoaded);
  const destination = resolveDestination(runtime, draft.destinationId);
  if (!destination) {
    return {
      analysis,
      destination,
      vaultSettings: PLAIN_DIRECTORY_SETTINGS,
      filings: [],
      history: null,
      ...NO_TEMPLATE,
    };
  }

  const filings = runtime.stores.filings
    .listRecords()
    .filter(({ destinationId, kind }) => destinationId === destination.id && kind === draft.kind);
  const latestFiling = findLatestFiling(filings);
  const history = findSenderHistory(analysis.fields, filings);
  const vaultSettings = applyLastNoteDirectory(resolveVaultSettings(destination), latestFiling);
  const preselectedPath = (history ?? latestFiling)?.templatePath ?? null;
  const templateResult = vaultSettings.isVault
    ? await loadTemplate(getVaultAccess(runtime, destination), draft, preselectedPath)
    : NO_TEMPLATE;
  return { analysis, destination, vaultSettings, filings, history, ...templateResult };
}
