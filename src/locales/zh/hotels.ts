import type { hotels as en } from '../en/hotels';
import type { Translation } from '../translation';

export const hotels: Translation<typeof en> = {};
