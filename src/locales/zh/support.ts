import type { support as en } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof en> = {};
