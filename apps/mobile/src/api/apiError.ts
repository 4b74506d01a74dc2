import type { ErrorCode } from '@quintet/contracts';

/** `network` means that no response arrived: the request was refused, dropped or timed out. */
export type FailureCode = ErrorCode | 'network';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string
  ) {
    super(message);
  }
}

const TRANSIENT_CODES: readonly FailureCode[] = ['network', 'unavailable', 'internal'];

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'internal';
}

/** Reports whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getFailureCode(error));
}
