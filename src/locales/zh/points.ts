import type { points as en } from '../en/points';
import type { Translation } from '../translation';

export const points: Translation<typeof en> = {};
