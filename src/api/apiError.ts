import type { AxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

const TEMPORARY_CLIENT_STATUSES = [408, 429];

/** Every failed API call rejects with this error. */
export class ApiError extends Error {
  /** Null when no response arrived: the phone is offline or the call timed out. */
  readonly status: number | null;
  /** Null without a response, or when it did not come from the API, as with a proxy's 502. */
  readonly code: ErrorCode | null;
  /** Whether the same request can succeed later. */
  readonly isTemporary: boolean;
  readonly retryAfterSeconds: number | null;
  readonly currentRevision: number | null;

  constructor({ message, response }: AxiosError<Partial<ErrorResponse> | null>) {
    super(response?.data?.message ?? message);
    this.status = response?.status ?? null;
    this.code = response?.data?.code ?? null;
    this.isTemporary =
      !response || response.status >= 500 || TEMPORARY_CLIENT_STATUSES.includes(response.status);
    this.retryAfterSeconds = response?.data?.retryAfterSeconds ?? null;
    this.currentRevision = response?.data?.currentRevision ?? null;
  }
}
