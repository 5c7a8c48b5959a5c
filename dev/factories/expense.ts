/** Creates receipts and claims through the API, for acceptance tests and screenshots. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import type { ClaimDetail, ClaimForm, ClaimItemForm, PerDiemRules, ReceiptView } from '@/api/schema';
import { getToday } from '@/lib/dates';

import type { DevServer } from '../dev-server';
import { createIdempotencyHeader, type Member } from './common';

export const PER_DIEM_RULES: PerDiemRules = {
  daily_fen: { tier_1: 200_00, tier_2: 150_00, tier_3: 100_00, outside_mainland: 400_00 },
  day_counting: 'whole_days',
  breakfast_deduction_percent: 20,
  lunch_deduction_percent: 40,
  dinner_deduction_percent: 40,
};

/** One blank page. Each call returns different bytes. */
export function createPdf(): Buffer {
  return Buffer.from(`%PDF-1.7
% ${randomUUID()}
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 60 40]>> endobj
trailer <</Root 1 0 R>>
startxref
0
%%EOF
`);
}

/** Uses node:http, because tests have React Native's `FormData`, which cannot hold bytes. */
export async function uploadReceipt(
  server: DevServer,
  member: Member,
  content: Uint8Array,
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
