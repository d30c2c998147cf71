import type { Rect } from '../../src/core/model/geometry';
import { PAGE_MODES, type PageMode } from '../../src/core/model/page';

export interface SetOption {
  key: string;
  valueText: string;
}

export interface RedactOption {
  /** Starts at 1. */
  pageNumber: number;
  rect: Rect;
}

export function requireOption(name: string, value: string | undefined): string {
  if (value === undefined) throw new Error(`--${name} is required`);
  return value;
}

export function parseModeOption(text: string): PageMode {
  const mode = PAGE_MODES.find((candidate) => candidate === text);
  if (!mode) throw new Error(`--mode "${text}" is not one of ${PAGE_MODES.join(', ')}`);
  return mode;
}

/** Also takes the POSIX spelling `de_DE`. */
export function parseLocaleOption(text: string): string {
  try {
    return Intl.getCanonicalLocales(text.replace(/_/g, '-'))[0];
  } catch {
    throw new Error(`--locale "${text}" is not a BCP 47 tag such as de-DE`);
  }
}

export function parseSetOption(text: string): SetOption {
  const match = /^([^=]+)=(.*)$/s.exec(text.trim());
  if (!match) throw new Error(`--set "${text}" is not KEY=VALUE`);
  return { key: match[1].trim(), valueText: match[2] };
}

export function parseRedactOption(text: string): RedactOption {
  const match = /^(\d+):([^,]+),([^,]+),([^,]+),([^,]+)$/.exec(text);
  const [pageNumber, x, y, width, height] = match?.slice(1).map(Number) ?? [];
  const isInRange = [x, y, width, height].every((value) => value >= 0 && value <= 1);
  if (!isInRange || width === 0 || height === 0) {
    throw new Error(
      `--redact "${text}" is not PAGE_NUMBER:X,Y,WIDTH,HEIGHT with coordinates from 0 to 1`,
    );
  }
  return { pageNumber, rect: { x, y, width, height } };
}
