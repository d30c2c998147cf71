import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../core/model/appError';
import { useRuntime } from '../../hooks/useRuntime';
import { describeFailure } from '../../i18n/describeFailure';
import type { ImportProgress } from '../../workflows/importing/decodePages';
import {
  importDocuments,
  type DocumentImportRequest,
  type FileGrouping,
} from '../../workflows/importing/importDocuments';
import type { ImportResult } from '../../workflows/importing/importPages';
import { useShowToast } from '../toast/ToastProvider';
import { ImportSheet } from './ImportSheet';
import { usePromptSheet } from './usePromptSheet';

type ImporterRequest = Pick<
  DocumentImportRequest,
  'draftId' | 'pageId' | 'files' | 'mode' | 'isCropped'
> & {
  /** Without it, the screen shows `progress` itself, and the sheet opens only for a prompt. */
  hasProgressSheet?: boolean;
};

interface Importer {
  /** Resolves to the ids of the Drafts that gained pages, once the user has read any failures. */
  runImport(request: ImporterRequest): Promise<string[]>;
  cancelImport(): void;
  progress: ImportProgress | null;
  isSheetVisible: boolean;
  importSheet: ReactNode;
}

/** These two codes remain only when the user chose to skip the file. */
function isSkippedFile({ code }: Failure): boolean {
  return code === 'passwordRequired' || code === 'passwordIncorrect';
}

/** Runs one import at a time, and puts its questions, progress and failures to the user. */
export function useImporter(): Importer {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const sheet = usePromptSheet();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  function cancelImport(): void {
    controllerRef.current?.abort();
    sheet.dismissPrompt();
  }

  async function reportResult(result: ImportResult, isCancelled: boolean): Promise<void> {
    const { importedPageCount } = result;
    const failures = result.failures.filter((failure) => !isSkippedFile(failure));
    if (failures.length > 0 && sheet.canPrompt()) {
      await sheet.showPrompt(() => ({ kind: 'failures', failures, importedPageCount }));
    } else if (failures.length > 0) {
      showToast({ message: describeFailure(t, failures[0]), isError: true });
    } else if (isCancelled && importedPageCount > 0) {
      showToast({ message: t('capture.progress.stopped', { count: importedPageCount }) });
    }
  }

  async function runImport({ hasProgressSheet, ...request }: ImporterRequest): Promise<string[]> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(null);
    if (hasProgressSheet) sheet.openSheet();
    try {
      const result = await importDocuments(runtime, {
        ...request,
        signal: controller.signal,
        onProgress: (nextProgress) => {
          sheet.clearPrompt();
          setProgress(nextProgress);
        },
        requestPassword: (details) =>
          sheet.showPrompt<string | null>((onAnswer) => ({
            kind: 'password',
            ...details,
            onAnswer,
          })),
        requestGrouping: () =>
          sheet.showPrompt<FileGrouping>((onAnswer) => ({
            kind: 'grouping',
            fileCount: request.files.length,
            onAnswer,
          })),
      });
      await reportResult(result, controller.signal.aborted);
      return result.draftIds;
    } finally {
      await sheet.closeSheet();
    }
  }

  const importSheet = (
    <ImportSheet
      isVisible={sheet.isVisible}
      prompt={sheet.prompt}
      progress={progress}
      onClose={cancelImport}
    />
  );
  return { runImport, cancelImport, progress, isSheetVisible: sheet.isVisible, importSheet };
}
