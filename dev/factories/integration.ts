import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { DeliveryView, IntegrationForm, IntegrationSystem } from '@/api/schema';

import type { DevServer } from '../dev-server';
import type { Member } from './common';

const SECRET = 'whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw';
const RETRY_DELAYS_SECONDS = [30, 300, 1800];
const ATTEMPT_TIMEOUT_MS = 20_000;

/** Returns a URL of the dev receiver with a path of its own. */
export async function createReceiverUrl({ control }: DevServer): Promise<string> {
  return `${(await control.getWebhookReceiver()).url}/${randomUUID()}`;
}

/** Returns the webhook's URL. */
export async function connectSystem(
  server: DevServer,
  { api }: Member,
  system: IntegrationSystem,
  fields: Partial<IntegrationForm> = {},
): Promise<string> {
  const url = await createReceiverUrl(server);
  await api.put('/admin/integrations/{system}', {
    path: { system },
    body: {
      format: 'standard',
      webhook_url: url,
      secret: SECRET,
      events: ['trip.submitted'],
      language: 'en',
      ...fields,
    },
  });
  return url;
}

/** Waits until the newest delivery of `system` has `attemptCount` attempts. */
export async function waitForAttempts(
  { api }: Member,
  system: IntegrationSystem,
  attemptCount: number,
): Promise<DeliveryView> {
  const deadline = Date.now() + ATTEMPT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const [delivery] = (await api.get('/admin/integrations/{system}/deliveries', { path: { system } })).items;
    if (delivery?.attempts.length === attemptCount) return delivery;
    await setTimeout(100);
  }
  throw new Error(`Timed out waiting for attemptCount=${attemptCount} of system=${system}`);
}

/** Advances the clock through the three retries of the newest delivery, which the receiver must fail. */
export async function exhaustRetries(
  server: DevServer,
  admin: Member,
  system: IntegrationSystem,
): Promise<void> {
  await waitForAttempts(admin, system, 1);
  for (const [index, seconds] of RETRY_DELAYS_SECONDS.entries()) {
    await server.control.advanceClock(seconds);
    await waitForAttempts(admin, system, index + 2);
  }
}
