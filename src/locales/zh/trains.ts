import type { trains as en } from '../en/trains';
import type { Translation } from '../translation';

export const trains: Translation<typeof en> = {};
