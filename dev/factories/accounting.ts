import { getToday } from '@/lib/dates';

import { advanceToDate, bookFlightOn, getMonthDate } from './billing';
import type { DevServer } from '../dev-server';
import { type Company, createCompany, decideApproval, type Member } from './common';
import { createClaim, createClaimItem, createPdf, uploadReceipt } from './expense';

export async function saveBankAccount(member: Member, number = '6225880100001234'): Promise<void> {
  await member.api.put('/me/bank-account', { body: { holder_name: '张伟', number, bank_name: '招商银行' } });
}

/** The claim has one receipt of ¥60. */
export async function createApprovedClaim(
  server: DevServer,
  claimant: Member,
  decider: Member,
): Promise<void> {
  const items = [createClaimItem(await uploadReceipt(server, claimant, createPdf()))];
  await decideApproval(decider, await createClaim(claimant, { items }));
}

/** Closes next month with an ¥800 flight, and an approved hotel invoice of ¥424 that includes ¥24 of VAT. */
export async function createClosedMonth(server: DevServer): Promise<Company> {
  const company = await createCompany(server);
  const { admin, approver, traveller } = company;
  await advanceToDate(server, getMonthDate(1, 3), [admin, approver, traveller]);
  await bookFlightOn(traveller, getMonthDate(1, 20));
  const receipt = await uploadReceipt(
    server,
    traveller,
    Buffer.from(await server.control.createInvoice('xml')),
  );
  const item = createClaimItem(receipt, { category: 'hotel', amount_fen: 424_00, expense_date: getToday() });
  await decideApproval(approver, await createClaim(traveller, { items: [item] }));
  await advanceToDate(server, getMonthDate(2, 1), [admin]);
  return company;
}
