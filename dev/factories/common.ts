/** Creates data through the API, for acceptance tests and screenshots. */
import axios from 'axios';
import { randomUUID } from 'node:crypto';

import { getErrorBody } from '@/api/api-error';
import { type ApiClient, createApiClient } from '@/api/create-client';
import type {
  Credentials,
  EmployeeForm,
  OfferView,
  operations,
  OrderDetail,
  OrderForm,
  PolicyRules,
  TripDetail,
  TripForm,
} from '@/api/schema';
import { addDays, getToday } from '@/lib/dates';

import type { DevServer } from '../dev-server';

export const TRAVEL_DATE = addDays(getToday(), 5);
export const FLIGHT_QUERY = {
  type: 'flight',
  origin_city_id: 'beijing',
  destination_city_id: 'shanghai',
  departure_date: TRAVEL_DATE,
} as const;
export const HOTEL_QUERY = {
  type: 'hotel',
  city_id: 'shanghai',
  check_in_date: TRAVEL_DATE,
  check_out_date: addDays(TRAVEL_DATE, 1),
} as const;

/** The example number of the national standard GB 11643. */
export const RESIDENT_ID = '11010519491231002X';

export interface SignIn {
  email: string;
  credentials: Credentials;
  api: ApiClient;
}

export interface Member extends SignIn {
  id: string;
}

export interface Company {
  admin: Member;
  approver: Member;
  /** Their approver is `approver`. */
  traveller: Member;
}

export function createIdempotencyHeader(): { 'idempotency-key': string } {
  return { 'idempotency-key': randomUUID() };
}

export async function signIn(server: DevServer, email: string): Promise<SignIn> {
  const credentials = await server.control.createSignIn(email);
  const headers = { Authorization: `Bearer ${credentials.token}` };
  const api = createApiClient(axios.create({ baseURL: server.apiUrl, headers }));
  return { email, credentials, api };
}

export async function loadMember(user: SignIn): Promise<Member> {
  const { profile } = await user.api.get('/me');
  if (!profile) throw new Error(`email=${user.email} belongs to no company`);
  return { ...user, id: profile.id };
}

export async function addTravellerDetails({ api }: SignIn): Promise<void> {
  const document = { type: 'resident_id', legal_name: '张伟', number: RESIDENT_ID } as const;
  await api.patch('/me/traveller-details', { body: { mobile: '13800138000', document } });
}

/** Each company gets a mail domain of its own. */
export async function createAdmin(server: DevServer): Promise<Member> {
  const user = await signIn(server, `admin@c${randomUUID().slice(0, 6)}.example`);
  await user.api.post('/companies', { body: { company_name: 'Xinghe Technology', name: 'Chen Jing' } });
  return loadMember(user);
}

export async function updateEmployee(
  admin: Member,
  employee: Member,
  changes: Partial<EmployeeForm>,
): Promise<void> {
  const path = { employee_id: employee.id };
  const current = await admin.api.get('/admin/employees/{employee_id}', { path });
  const references = {
    approver_id: current.approver?.id ?? null,
    cost_centre_id: current.cost_centre?.id ?? null,
  };
  await admin.api.put('/admin/employees/{employee_id}', {
    path,
    body: { ...current, ...references, ...changes },
  });
}

export async function createMember(
  server: DevServer,
  admin: Member,
  fields: Partial<EmployeeForm> & { name: string },
): Promise<Member> {
  const { invite_code } = await admin.api.get('/admin/company');
  const user = await signIn(
    server,
    admin.email.replace('admin', fields.name.replaceAll(' ', '.').toLowerCase()),
  );
  await user.api.post('/companies/join', { body: { invite_code, name: fields.name } });
  const member = await loadMember(user);
  await updateEmployee(admin, member, fields);
  return member;
}

/** The traveller has the details that flights need. */
export async function createCompany(server: DevServer): Promise<Company> {
  const admin = await createAdmin(server);
  const approver = await createMember(server, admin, { name: 'Li Na', role: 'approver' });
  const traveller = await createMember(server, admin, { name: 'Zhang Wei', approver_id: approver.id });
  await addTravellerDetails(traveller);
  return { admin, approver, traveller };
}

export async function updatePolicy({ api }: Member, changes: Partial<PolicyRules>): Promise<void> {
  await api.put('/admin/policy', { body: { ...(await api.get('/policy')), ...changes } });
}

export async function findOffer(
  { api }: Member,
  query: operations['search_offers']['parameters']['query'],
  priceFen: number,
): Promise<OfferView> {
  const view = (await api.get('/offers', { query })).offers.find(({ offer }) => offer.price_fen === priceFen);
  if (!view) throw new Error(`No ${query.type} offer has price_fen=${priceFen}`);
  return view;
}

export function bookOffer(
  { api }: Member,
  view: OfferView,
  fields: Partial<OrderForm> = {},
): Promise<OrderDetail> {
  const body = { offer_id: view.id, price_fen: view.offer.price_fen, ...fields };
  return api.post('/orders', { header: createIdempotencyHeader(), body });
}

/** Books on the first date from `query`'s on which the offer overlaps none of the member's tickets. */
export async function bookOnFreeDate(
  member: Member,
  query: operations['search_offers']['parameters']['query'] & { departure_date: string },
  priceFen: number,
): Promise<OrderDetail> {
  try {
    return await bookOffer(member, await findOffer(member, query, priceFen));
  } catch (error) {
    if (!getErrorBody(error, 'flight_overlap') && !getErrorBody(error, 'train_overlap')) throw error;
    return bookOnFreeDate(member, { ...query, departure_date: addDays(query.departure_date, 1) }, priceFen);
  }
}

export function bookFlight(member: Member, priceFen = 800_00): Promise<OrderDetail> {
  return bookOnFreeDate(member, FLIGHT_QUERY, priceFen);
}

export async function requestOutOfPolicyRoom(member: Member): Promise<OrderDetail> {
  const room = await findOffer(member, HOTEL_QUERY, 650_00);
  return bookOffer(member, room, { policy_reason: "The client's workshop is in this hotel." });
}

export async function refundOrder({ api }: Member, order: { id: string }): Promise<OrderDetail> {
  const path = { order_id: order.id };
  const quote = await api.post('/orders/{order_id}/refund-quote', { path });
  return api.post('/orders/{order_id}/refund', {
    path,
    header: createIdempotencyHeader(),
    body: { quote_id: quote.id },
  });
}

export function createTrip(member: Member, fields: Partial<TripForm> = {}): Promise<TripDetail> {
  const body = {
    purpose: 'Contract renewal in Lujiazui',
    origin_city_id: 'beijing',
    destination_city_ids: ['shanghai'],
    start_date: TRAVEL_DATE,
    end_date: addDays(TRAVEL_DATE, 2),
    traveller_ids: [member.id],
    cost_centre_id: null,
    budget_fen: 4000_00,
    is_draft: false,
    ...fields,
  };
  return member.api.post('/trips', { header: createIdempotencyHeader(), body });
}

export async function decideApproval(
  { api }: Member,
  subject: { approval: { id: string } | null },
  decision: 'approve' | 'reject' = 'approve',
  comment = '',
): Promise<void> {
  if (!subject.approval) throw new Error('decideApproval expects a subject with an approval');
  const path = { approval_id: subject.approval.id };
  const { amount_fen } = await api.get('/approvals/{approval_id}', { path });
  await api.post('/approvals/{approval_id}/decision', { path, body: { decision, comment, amount_fen } });
}
