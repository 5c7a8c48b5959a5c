import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { getErrorBody } from '@/api/api-error';
import type { IdempotencyConflict } from '@/api/schema';
import { useTranslation } from '@/locales/use-translation';

import { showWarningToast } from '../toast';

interface CreateOnceOptions<Body, Saved> {
  create(body: Body, header: { 'idempotency-key': string }): Promise<Saved>;
  fetch(id: string): Promise<Saved>;
  /** Applies `body` to `saved`. Returns undefined, or is omitted, if the record can no longer be edited. */
  update?(saved: Saved, body: Body): Promise<Saved> | undefined;
}

/**
 * Returns a `mutationFn` that creates one record, however often it is called before a response arrives. If a
 * request whose response was lost created the record from another body, that record is updated instead, or
 * else returned unchanged with a warning.
 */
export function useCreateOnce<Body, Saved>(
  options: CreateOnceOptions<Body, Saved>,
): (body: Body) => Promise<Saved> {
  const { t } = useTranslation();
  const key = useRef<string>(undefined);

  async function resumeRecord(error: unknown, body: Body): Promise<Saved> {
    const conflict = getErrorBody<IdempotencyConflict>(error, 'idempotency_key_reused');
    if (!conflict?.resource) throw error;
    const saved = await options.fetch(conflict.resource.id);
    const updated = await options.update?.(saved, body);
    if (!updated) showWarningToast(t('common.alreadySent'));
    return updated ?? saved;
  }

  return async (body) => {
    key.current ??= randomUUID();
    const saved = await options
      .create(body, { 'idempotency-key': key.current })
      .catch((error) => resumeRecord(error, body));
    key.current = undefined;
    return saved;
  };
}
