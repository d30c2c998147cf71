import { AppError, type ErrorCode } from '../../core/model/appError';

/** Every code that the modules in `modules/` reject with. */
export const ERROR_CODES_BY_NATIVE_CODE = new Map<string, ErrorCode>([
  ['ERR_ACCESS_LOST', 'accessLost'],
  ['ERR_DISK_FULL', 'diskFull'],
  ['ERR_FILE_EXISTS', 'fileExists'],
  ['ERR_FILE_MISSING', 'fileMissing'],
  ['ERR_FILE_OFFLOADED', 'fileOffloaded'],
  ['ERR_PASSWORD_INCORRECT', 'passwordIncorrect'],
  ['ERR_PASSWORD_REQUIRED', 'passwordRequired'],
  ['ERR_UNREADABLE_FILE', 'unreadableFile'],
  ['ERR_WRITE_REFUSED', 'writeRefused'],
]);

export function getNativeErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Rejects with an AppError. A failure without a known native code gets `fallbackCode`. */
export async function callNative<Result>(
  fallbackCode: ErrorCode,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof AppError) throw error;
    const code = ERROR_CODES_BY_NATIVE_CODE.get(getNativeErrorCode(error)) ?? fallbackCode;
    throw new AppError(code, String(error));
  }
}
