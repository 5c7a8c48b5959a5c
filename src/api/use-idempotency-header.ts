import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * One key for the life of the component, so that a retry cannot repeat a write. The server releases the key
 * of a request that it refuses, so the user can correct the input and send again.
 */
export function useIdempotencyHeader(): { 'idempotency-key': string } {
  const [key] = useState(randomUUID);
  return { 'idempotency-key': key };
}
