import type { Rect } from '../../src/core/model/geometry';
import { PAGE_MODES, type PageMode } from '../../src/core/model/page';

export function requireOption(name: string, value: string | undefined): string {
  if (value === undefined) throw new Error(`--${name} is required`);
  return value;
}

export function parseModeOption(text: string): PageMode {
  const mode = PAGE_MODES.find((candidate) => candidate === text);
  if (!mode) throw new Error(`--mode "${text}" is not one of ${PAGE_MODES.join(', ')}`);
  return mode;
}

export function parseSetOption(text: string): { key: string; valueText: string } {
  const separatorIndex = text.indexOf('=');
  if (separatorIndex < 1) throw new Error(`--set "${text}" is not KEY=VALUE`);
  return { key: text.slice(0, separatorIndex), valueText: text.slice(separatorIndex + 1) };
}

export function parseRedactOption(text: string): { pageNumber: number; rect: Rect } {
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
