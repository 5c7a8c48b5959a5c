/** Creates orders over several months and closes their bills. */
import dayjs from 'dayjs';

import type { OrderDetail } from '@/api/schema';
import { addDays, getToday } from '@/lib/dates';

import type { DevServer } from '../dev-server';
import { createCostCentre } from './budget';
import {
  addTravellerDetails,
  bookOffer,
  type Company,
  createCompany,
  createMember,
  decideApproval,
  findOffer,
  FLIGHT_QUERY,
  HOTEL_QUERY,
  type Member,
  refundOrder,
  signIn,
  updateEmployee,
} from './common';
import { TRAIN_QUERY } from './travel';

/** The example code of the national standard GB 32100. */
export const CREDIT_CODE = '91350100M000100Y43';

/** Returns a date in the month `monthOffset` months after the current one. */
export function getMonthDate(monthOffset: number, day: number): string {
  return dayjs(getToday()).add(monthOffset, 'month').date(day).format('YYYY-MM-DD');
}

/** Sets the clock to 09:00 China time on `date`, runs the jobs, and replaces the tokens of `members`. */
export async function advanceToDate(server: DevServer, date: string, members: Member[]): Promise<void> {
  await server.control.setClock(new Date(`${date}T09:00:00+08:00`));
  await server.control.runJobs();
  for (const member of members) Object.assign(member, await signIn(server, member.email));
}

export async function bookFlightOn(member: Member, date: string, priceFen = 800_00): Promise<OrderDetail> {
  return bookOffer(member, await findOffer(member, { ...FLIGHT_QUERY, departure_date: date }, priceFen));
}

export async function bookRoomOn(member: Member, date: string, priceFen = 450_00): Promise<OrderDetail> {
  const query = { ...HOTEL_QUERY, check_in_date: date, check_out_date: addDays(date, 1) };
  const room = await findOffer(member, query, priceFen);
  return bookOffer(member, room, room.verdict.in_policy ? {} : { policy_reason: 'The workshop is here.' });
}

export async function bookMailedTicketOn(member: Member, date: string): Promise<OrderDetail> {
  const ticket = await findOffer(member, { ...TRAIN_QUERY, departure_date: date }, 553_00);
  return bookOffer(member, ticket, { mail_to_company: true });
}

/** Books in each of the next `monthCount` months, and leaves the clock in the last one, which stays open. */
export async function createCompanyWithHistory(server: DevServer, monthCount: number): Promise<Company> {
  const company = await createCompany(server);
  const { admin, approver, traveller } = company;
  await updateEmployee(admin, traveller, { department: 'Sales' });
  await createCostCentre(admin, [traveller], {});
  const colleague = await createMember(server, admin, {
    name: 'Alexandra Featherstonehaugh',
    department: 'International business development',
    approver_id: approver.id,
  });
  await createCostCentre(admin, [colleague], { code: 'CC-210', name: 'Overseas partnerships' });
  await addTravellerDetails(colleague);
  for (let offset = 1; offset <= monthCount; offset++) {
    await advanceToDate(server, getMonthDate(offset, 3), [admin, approver, traveller, colleague]);
    await bookFlightOn(traveller, getMonthDate(offset, 8), offset % 2 ? 800_00 : 1480_00);
    await bookMailedTicketOn(colleague, getMonthDate(offset, 9));
    await bookRoomOn(traveller, getMonthDate(offset, 8));
    if (offset % 2 === 0) {
      await decideApproval(approver, await bookRoomOn(colleague, getMonthDate(offset, 9), 650_00));
      await refundOrder(colleague, await bookFlightOn(colleague, getMonthDate(offset, 12), 900_00));
    }
  }
  return company;
}
