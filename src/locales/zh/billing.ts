import type { billing as en } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof en> = {};
