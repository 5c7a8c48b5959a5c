import type { checkout as en } from '../en/checkout';
import type { Translation } from '../translation';

export const checkout: Translation<typeof en> = {};
