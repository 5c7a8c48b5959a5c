import { isAxiosError } from 'axios';

import type { ErrorResponse } from './schema';

/** `refusal` is a 4xx and `server` is a 5xx. After `timeout` or `network`, a write may have happened. */
export type ApiErrorKind = 'timeout' | 'network' | 'refusal' | 'server';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly status?: number,
    /** Undefined if the response did not come from our server, such as a proxy's error page. */
    readonly body?: ErrorResponse,
  ) {
    super(`API request failed: kind=${kind} status=${status} code=${body?.code}`);
    this.name = 'ApiError';
  }
}

function isErrorResponse(data: unknown): data is ErrorResponse {
  return typeof data === 'object' && data !== null && 'code' in data && 'field_errors' in data;
}

export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response?.status) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  const { status, data } = error.response;
  return new ApiError(status < 500 ? 'refusal' : 'server', status, isErrorResponse(data) ? data : undefined);
}

/** Returns the response body of an error that has `code`. `Body` is the route's schema for that error. */
export function getErrorBody<Body extends ErrorResponse>(error: unknown, code: string): Body | undefined {
  return error instanceof ApiError && error.body?.code === code ? (error.body as Body) : undefined;
}

export function getFieldErrors(error: unknown): Record<string, string> {
  return (error instanceof ApiError && error.body?.field_errors) || {};
}

/** Sending the same request again cannot overcome a refusal. */
export function isRetryable(error: unknown): boolean {
  return !(error instanceof ApiError && error.kind === 'refusal');
}
