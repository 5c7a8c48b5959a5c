import type { rides as en } from '../en/rides';
import type { Translation } from '../translation';

export const rides: Translation<typeof en> = {};
