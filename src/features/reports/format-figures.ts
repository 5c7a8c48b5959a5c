import dayjs from 'dayjs';

import type { Grouping, Language, ReportRow } from '@/api/schema';
import type { Translator } from '@/locales/use-translation';

import { DEFAULT_PERIOD, type ReportPeriod } from './definition';

const UNKNOWN_RATE = '–';

/** In descending order of size. */
const YUAN_UNITS: Record<Language, [number, string][]> = {
  en: [
    [1e6, 'm'],
    [1e3, 'k'],
  ],
  zh: [
    [1e8, '亿'],
    [1e4, '万'],
  ],
};

/** 0.6667 gives "66.7%". Only a `rate` of exactly 1 gives "100%". */
export function formatRate(rate: number | null): string {
  if (rate === null) return UNKNOWN_RATE;
  return `${Math.min(Math.round(rate * 1000), rate < 1 ? 999 : 1000) / 10}%`;
}

/** An axis label: 2_500_000 fen gives "¥25k" or "¥2.5万". */
export function formatAxisMoney(amountFen: number, language: Language): string {
  const yuan = Math.abs(amountFen) / 100;
  const [divisor, suffix] = YUAN_UNITS[language].find(([size]) => yuan >= size) ?? [1, ''];
  return `${amountFen < 0 ? '−' : ''}¥${Number((yuan / divisor).toFixed(2))}${suffix}`;
}

export function formatRowName(
  { t, localize, formatPattern }: Translator,
  grouping: Grouping,
  row: ReportRow,
): string {
  return grouping === 'month' ? formatPattern(row.key, t('reports.formats.month')) : localize(row.name);
}

/** A range across years shows both years. */
export function formatPeriod(
  { t, formatDateRange, formatPattern }: Translator,
  { period = DEFAULT_PERIOD, start_date, end_date }: ReportPeriod,
): string {
  if (!start_date || !end_date) return t(`reports.periods.${period}`);
  if (dayjs(start_date).isSame(end_date, 'year')) return formatDateRange(start_date, end_date);
  return [start_date, end_date]
    .map((date) => formatPattern(date, t('common.formats.dateWithYear')))
    .join(' – ');
}
