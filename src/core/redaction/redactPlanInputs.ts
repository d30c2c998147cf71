import type { SenderHistory } from '../extraction/history/findSenderHistory';
import type { FilingPlanInputs } from '../filing/buildFilingPlan';
import { getParentPath } from '../vault/vaultPath';
import { createLeakDetector, type LeakDetector } from './matching/leakDetector';

/** The nearest ancestor of `directory` whose path holds no hidden text. */
function redactDirectory(directory: string, isLeak: LeakDetector): string {
  return isLeak(directory) ? redactDirectory(getParentPath(directory), isLeak) : directory;
}

function redactHistory(history: SenderHistory | null, isLeak: LeakDetector): SenderHistory | null {
  if (!history) return null;
  return {
    templatePath: history.templatePath,
    pdfDirectory: history.pdfDirectory && redactDirectory(history.pdfDirectory, isLeak),
    noteDirectory: history.noteDirectory && redactDirectory(history.noteDirectory, isLeak),
    title: isLeak(history.title) ? null : history.title,
    companyName: isLeak(history.companyName) ? null : history.companyName,
    properties: history.properties.filter(({ value }) => !isLeak(value)),
  };
}

/** Removes `hiddenTexts` from the inputs that come from earlier Filings. */
export function redactPlanInputs(
  inputs: FilingPlanInputs,
  hiddenTexts: string[],
): FilingPlanInputs {
  const isLeak = createLeakDetector(hiddenTexts);
  const { history, vaultSettings } = inputs;
  return {
    ...inputs,
    history: redactHistory(history, isLeak),
    findHistoryForDate: (date) => redactHistory(inputs.findHistoryForDate(date), isLeak),
    vaultSettings: vaultSettings.isNoteDirectoryLastUsed
      ? { ...vaultSettings, noteDirectory: redactDirectory(vaultSettings.noteDirectory, isLeak) }
      : vaultSettings,
  };
}
