/** Creates tickets and ratings through the API. */
import type { TicketDetail, TicketForm } from '@/api/schema';

import type { DevServer } from '../dev-server';
import { type Company, createCompany, createIdempotencyHeader, createMember, type Member } from './common';

const SECONDS_PER_DAY = 24 * 60 * 60;

export async function createCompanyWithAgent(server: DevServer): Promise<Company & { agent: Member }> {
  const company = await createCompany(server);
  return { ...company, agent: await createMember(server, company.admin, { name: 'Sun Mei', role: 'agent' }) };
}

export function createTicket({ api }: Member, fields: Partial<TicketForm> = {}): Promise<TicketDetail> {
  const body = { subject: 'Invoice title is wrong', text: 'Could you correct it for me?', ...fields };
  return api.post('/tickets', { header: createIdempotencyHeader(), body });
}

export function sendMessage({ api }: Member, ticket: { id: string }, text: string): Promise<TicketDetail> {
  return api.post('/tickets/{ticket_id}/messages', {
    path: { ticket_id: ticket.id },
    header: createIdempotencyHeader(),
    body: { text },
  });
}

export async function setSupportContacts({ api }: Member): Promise<void> {
  await api.put('/admin/support-contacts', {
    body: { hotline: '400-820-1234', email: 'travel@xinghe.example' },
  });
}

/** Moves the server's clock past the end of every booking on `TRAVEL_DATE`. */
export function advancePastTravelDate(server: DevServer): Promise<void> {
  return server.control.advanceClock(8 * SECONDS_PER_DAY);
}

export async function rateOrder(
  { api }: Member,
  order: { id: string },
  score: number,
  comment = '',
): Promise<void> {
  await api.put('/orders/{order_id}/rating', { path: { order_id: order.id }, body: { score, comment } });
}
