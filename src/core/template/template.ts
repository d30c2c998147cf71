import type { Document } from 'yaml';

export type DateOffset = Partial<
  Record<'years' | 'months' | 'weeks' | 'days' | 'hours' | 'minutes' | 'seconds', number>
>;

export interface DatePlaceholder {
  kind: 'date' | 'time';
  /** A Moment format. Null stands for the vault's date or time format. */
  format: string | null;
  offset: DateOffset;
}

export type Placeholder =
  | { kind: 'title' }
  | DatePlaceholder
  | { kind: 'literal'; text: string }
  /** A prompt, or another use of braces. It empties a property, and is `text` in the body. */
  | { kind: 'unknown'; text: string }
  | { kind: 'script' };

/** In `frontMatter` and `body`, a token from placeholderTokens.ts stands for each placeholder. */
export interface Template {
  path: string;
  name: string;
  frontMatter: Document;
  body: string;
  placeholders: Placeholder[];
  hasOmittedScripts: boolean;
}

export interface TemplateContext {
  /** The note's file name without `.md`, which is the value of `{{title}}`. */
  noteName: string;
  now: Date;
}
