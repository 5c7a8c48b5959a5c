import type { meals as en } from '../en/meals';
import type { Translation } from '../translation';

export const meals: Translation<typeof en> = {};
