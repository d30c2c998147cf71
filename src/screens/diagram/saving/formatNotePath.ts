import { getFileStem, getParentPath, joinPath } from '../../../core/vault/vaultPath';

/** Notes apps show a note's path without its extension. */
export function formatNotePath(notePath: string): string {
  return joinPath(getParentPath(notePath), getFileStem(notePath));
}
