import type { Failure } from '../../core/model/appError';
import type { FileGrouping } from '../../workflows/importing/importDocuments';

export interface GroupingPrompt {
  kind: 'grouping';
  fileCount: number;
  onAnswer(grouping: FileGrouping): void;
}

export interface PasswordPrompt {
  kind: 'password';
  fileName: string;
  isRetry: boolean;
  /** Null skips the file. */
  onAnswer(password: string | null): void;
}

interface FailuresPrompt {
  kind: 'failures';
  failures: Failure[];
  importedPageCount: number;
}

/** What an import is waiting for the user to answer or to read. */
export type ImportPrompt = GroupingPrompt | PasswordPrompt | FailuresPrompt;
