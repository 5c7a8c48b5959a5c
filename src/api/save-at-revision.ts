import { getErrorBody } from './api-error';
import { api } from './client';
import type { RevisionView } from './schema';

const MAX_ATTEMPT_COUNT = 3;

/**
 * `save` reads a record, merges the user's changes and sends a PUT with `query`. The server refuses that PUT
 * if someone else has saved since the read, and `save` then runs again.
 */
export async function saveAtRevision<Saved>(save: (query: RevisionView) => Promise<Saved>): Promise<Saved> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await save(await api.get('/admin/revision'));
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !getErrorBody(error, 'outdated_revision')) throw error;
    }
  }
}
