import { z } from 'zod';

/** Every failure that has its own message for users, under `errors` in the translations. */
const errorCodeSchema = z.enum([
  'accessLost',
  'writeRefused',
  'diskFull',
  'fileExists',
  'fileMissing',
  'fileOffloaded',
  'noDestination',
  'destinationExists',
  'destinationRemoved',
  'invalidFileName',
  'invalidDirectory',
  'invalidPropertyValue',
  'templateMissing',
  'templateInvalid',
  'templateTooLarge',
  'templateEncodingUnsupported',
  'cameraFailed',
  'scannerUnavailable',
  'unsupportedFile',
  'unreadableFile',
  'emptyFile',
  'fileTooLarge',
  'imageTooLarge',
  'passwordRequired',
  'passwordIncorrect',
  'pageLimitExceeded',
  'pageUnreadable',
  'recognitionFailed',
  'qrReadingFailed',
  'sharingFailed',
  'interrupted',
  'cancelled',
  'unexpected',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The storable form of an error. `parameters` fill the placeholders of its message. */
export const failureSchema = z.object({
  code: errorCodeSchema,
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type Failure = z.infer<typeof failureSchema>;

export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: Failure['parameters'];

  /** `message` is for developers. Users see the translation of `code`. */
  constructor(code: ErrorCode, message: string, parameters: Failure['parameters'] = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

export function convertToFailure(error: unknown): Failure {
  return error instanceof AppError
    ? { code: error.code, parameters: error.parameters }
    : { code: 'unexpected', parameters: {} };
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'signal is aborted');
}
