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

export function convertAxiosError(error: unknown, elapsedMs: number): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response?.status) {
    // React Native on Android reports OkHttp's call timeout as a network error.
    const hasTimedOut = error.code === 'ETIMEDOUT' || elapsedMs >= (error.config?.timeout || Infinity);
    return new ApiError(hasTimedOut ? 'timeout' : 'network');
  }
  const { status, data } = error.response;
  return new ApiError(status < 500 ? 'refusal' : 'server', status, isErrorResponse(data) ? data : undefined);
}

/** Returns the response body of an error that has `code`. `Body` is the route's schema for that error. */
export function getErrorBody<Body extends ErrorResponse>(error: unknown, code: string): Body | undefined {
  return error instanceof ApiError && error.body?.code === code ? (error.body as Body) : undefined;
}

export function hasServerMessage(error: unknown): boolean {
  return error instanceof ApiError && error.body !== undefined;
}

export function getFieldErrors(error: unknown): Record<string, string> {
  return (error instanceof ApiError && error.body?.field_errors) || {};
}

/** Reads one record of a resource that only has a list route. Throws a 404 if `records` lacks `id`. */
export function findRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((item) => item.id === id);
  if (!record) throw new ApiError('refusal', 404);
  return record;
}

/** True if the record was deleted or the user lost access to it, so cached data must not be shown. */
export function isUnavailable(error: unknown): boolean {
  return (
    error instanceof ApiError && error.body !== undefined && (error.status === 403 || error.status === 404)
  );
}

/** Sending the same request again cannot overcome a refusal. */
export function isRetryable(error: unknown): boolean {
  return !(error instanceof ApiError && error.kind === 'refusal');
}
