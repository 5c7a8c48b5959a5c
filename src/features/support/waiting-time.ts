import dayjs from 'dayjs';

import type { Translator } from '@/locales/use-translation';

const MINUTES_PER_DAY = 24 * 60;

export function formatWaitingTime({ t, formatDuration }: Translator, since: string, nowMs: number): string {
  const minutes = dayjs(nowMs).diff(since, 'minute');
  if (minutes < 1) return t('support.inbox.justNow');
  if (minutes < MINUTES_PER_DAY) return t('support.inbox.waiting', { duration: formatDuration(minutes) });
  return t('support.inbox.waitingDays', { count: Math.floor(minutes / MINUTES_PER_DAY) });
}
