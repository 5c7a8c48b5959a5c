import type { trips as en } from '../en/trips';
import type { Translation } from '../translation';

export const trips: Translation<typeof en> = {};
