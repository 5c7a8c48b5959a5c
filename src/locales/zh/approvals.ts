import type { approvals as en } from '../en/approvals';
import type { Translation } from '../translation';

export const approvals: Translation<typeof en> = {};
