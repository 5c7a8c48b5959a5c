import type { profile as en } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof en> = {};
