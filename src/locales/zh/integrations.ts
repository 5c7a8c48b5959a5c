import type { integrations as en } from '../en/integrations';
import type { Translation } from '../translation';

export const integrations: Translation<typeof en> = {};
