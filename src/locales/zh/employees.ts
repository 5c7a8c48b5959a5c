import type { employees as en } from '../en/employees';
import type { Translation } from '../translation';

export const employees: Translation<typeof en> = {};
