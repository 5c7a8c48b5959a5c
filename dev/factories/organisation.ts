/** Creates departments, grades and legal entities through the API. */
import type { LegalEntityView } from '@/api/schema';

import { advanceToDate, bookFlightOn, bookRoomOn, getMonthDate } from './billing';
import type { DevServer } from '../dev-server';
import { type Company, createCompany, type Member, updateEmployee } from './common';

/** The credit codes are invented, with valid check characters. */
export const BEIJING_ENTITY = { name: '北京星河科技有限公司', credit_code: '91110105MA00EXAM1E' };
export const SHANGHAI_ENTITY = { name: '上海星河智能制造有限公司', credit_code: '91310115MA00EXAM2E' };

export function createLegalEntity({ api }: Member, body = BEIJING_ENTITY): Promise<LegalEntityView> {
  return api.post('/admin/legal-entities', { body });
}

/** Closes a month in which the Beijing entity flew for ¥800 and the Shanghai one stayed for ¥450. */
export async function createGroupWithBill(server: DevServer): Promise<Company & { month: string }> {
  const company = await createCompany(server);
  const { admin, approver, traveller } = company;
  await updateEmployee(admin, traveller, {
    department: 'Sales/East China',
    legal_entity_id: (await createLegalEntity(admin)).id,
  });
  await updateEmployee(admin, approver, {
    department: 'Sales/South China',
    legal_entity_id: (await createLegalEntity(admin, SHANGHAI_ENTITY)).id,
  });
  await advanceToDate(server, getMonthDate(1, 3), [approver, traveller]);
  await bookFlightOn(traveller, getMonthDate(1, 8));
  await bookRoomOn(approver, getMonthDate(1, 8));
  await advanceToDate(server, getMonthDate(2, 1), [admin, approver, traveller]);
  return { ...company, month: getMonthDate(1, 1).slice(0, 7) };
}
