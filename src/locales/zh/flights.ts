import type { flights as en } from '../en/flights';
import type { Translation } from '../translation';

export const flights: Translation<typeof en> = {};
