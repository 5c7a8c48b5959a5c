/** Creates receipts and claims through the API, for acceptance tests and screenshots. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import type { ClaimDetail, ClaimForm, ClaimItemForm, ReceiptView } from '@/api/schema';
import { getToday } from '@/lib/dates';

import type { DevServer } from './dev-server';
import { createIdempotencyHeader, type Member } from './factories';

/** Has only the header and trailer that the server checks. Each call returns different bytes. */
export function createPdf(): Buffer {
  return Buffer.from(`%PDF-1.7\n% ${randomUUID()}\nstartxref\n0\n%%EOF\n`);
}

/** Uses node:http, because tests have React Native's `FormData`, which cannot hold bytes. */
export async function uploadReceipt(
  server: DevServer,
  member: Member,
  content: Buffer,
): Promise<ReceiptView> {
  const boundary = randomUUID();
  const body = Buffer.concat([
    Buffer.from(`--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="receipt"\r\n\r\n`),
    content,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
  const request = http.request(`${server.apiUrl}/receipts`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${member.credentials.token}`,
      'Content-Type': `multipart/form-data; boundary=${boundary}`,
    },
  });
  const [response] = await once(request.end(body), 'response');
  const responseText = await text(response);
  if (response.statusCode !== 201) {
    throw new Error(`POST /receipts failed: status=${response.statusCode} body=${responseText}`);
  }
  return JSON.parse(responseText);
}

export function createClaimItem(receipt: ReceiptView, fields: Partial<ClaimItemForm> = {}): ClaimItemForm {
  return { expense_date: getToday(), category: 'car', amount_fen: 60_00, receipt_id: receipt.id, ...fields };
}

export function createClaim(member: Member, fields: Partial<ClaimForm> = {}): Promise<ClaimDetail> {
  const body = { purpose: 'Client visit in Shanghai', order_ids: [], items: [], is_draft: false, ...fields };
  return member.api.post('/expenses', { header: createIdempotencyHeader(), body });
}
