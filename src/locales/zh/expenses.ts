import type { expenses as en } from '../en/expenses';
import type { Translation } from '../translation';

export const expenses: Translation<typeof en> = {};
