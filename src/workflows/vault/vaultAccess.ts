import { type ErrorCode, hasErrorCode } from '../../core/model/appError';
import type { VaultStore } from '../../services/vaultStore';

/** One granted directory. */
export interface VaultAccess {
  vaultStore: VaultStore;
  bookmark: string;
}

/** Resolves to null when `operation` rejects with one of `codes`. */
export async function ignoreErrorCodes<Result>(
  operation: Promise<Result>,
  ...codes: ErrorCode[]
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, ...codes)) return null;
    throw error;
  }
}
