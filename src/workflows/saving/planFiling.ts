import { findSenderHistory } from '../../core/extraction/history/findSenderHistory';
import type { ModelSuggestion } from '../../core/extraction/languageModel/parseModelSuggestion';
import {
  buildFilingPlan,
  type FilingPlan,
  type FilingPlanInputs,
} from '../../core/filing/buildFilingPlan';
import type { Draft } from '../../core/model/draft';
import { formatLocalDate } from '../../core/model/localDate';
import { listHiddenTexts } from '../../core/redaction/listRedactions';
import { redactPlanInputs } from '../../core/redaction/redactPlanInputs';
import type { Runtime } from '../runtime';
import type { FilingContext } from './loadFilingContext';

/** Synchronous and cheap, so Review calls it after each edit. */
export function planFiling(
  { stores, i18n }: Runtime,
  draft: Draft,
  context: FilingContext,
  modelSuggestion: ModelSuggestion | null,
): FilingPlan {
  const {
    analysis: { fields },
    history,
    template,
    vaultSettings,
    filings,
  } = context;
  const inputs: FilingPlanInputs = {
    fields,
    history,
    modelSuggestion,
    template,
    vaultSettings,
    edits: draft.edits,
    addedKeys: draft.edits.addedKeys ?? [],
    scanDate: formatLocalDate(new Date(draft.createdAt)),
    fileNamePattern: stores.settings.getSettings().fileNamePattern,
    fallbackTitle: i18n.t(`common.untitled.${draft.kind}`),
    now: new Date(),
    findHistoryForDate: (documentDate) => findSenderHistory(fields, filings, documentDate),
  };
  return buildFilingPlan(redactPlanInputs(inputs, listHiddenTexts(draft.pages)));
}
