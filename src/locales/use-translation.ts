import 'dayjs/locale/zh-cn';

import dayjs from 'dayjs';
import { I18n } from 'i18n-js';

import { ApiError } from '@/api/api-error';
import type { Language, LocalizedText } from '@/api/schema';
import { formatClockTime, getLocalDate } from '@/lib/dates';
import { useLanguageStore } from '@/session/language';

import * as en from './en';
import type { KeyPath } from './translation';
import * as zh from './zh';

export type TranslationKey = KeyPath<typeof en>;

export interface Translator {
  language: Language;
  /** A `count` parameter selects the plural form. */
  t(key: TranslationKey, parameters?: Record<string, string | number>): string;
  /** Picks from a text that the server sends in both languages. */
  localize(text: LocalizedText): string;
  /** Formats a calendar date with a dayjs `pattern`. */
  formatPattern(date: string, pattern: string): string;
  /** "5 Mar", with the year if it is not the current one. */
  formatDate(date: string): string;
  /** "Fri 5 Mar". */
  formatDateWithWeekday(date: string): string;
  formatDateRange(startDate: string, endDate: string): string;
  /** "5 Mar, 13:00" in the time's own city. */
  formatLocalTime(localTime: string): string;
  /** "5 Mar, 13:00" in the phone's time zone, for events such as a decision. */
  formatInstant(instant: string | number): string;
  formatDuration(minutes: number): string;
  formatNumber(value: number): string;
  formatList(items: string[]): string;
  getErrorMessage(error: unknown): string;
}

const WORD_JOINER = '\u2060';

const i18n = new I18n({ en: { ...en }, zh: { ...zh } });

function createTranslator(language: Language): Translator {
  const t: Translator['t'] = (key, parameters) => i18n.t(key, { ...parameters, locale: language });

  function formatPattern(date: string, pattern: string): string {
    return dayjs(date)
      .locale(language === 'zh' ? 'zh-cn' : 'en')
      .format(pattern);
  }

  function formatDate(date: string): string {
    const isCurrentYear = dayjs(date).isSame(dayjs(), 'year');
    return formatPattern(date, t(isCurrentYear ? 'common.formats.date' : 'common.formats.dateWithYear'));
  }

  function formatLocalTime(localTime: string): string {
    return t('common.formats.dateTime', {
      date: formatDate(getLocalDate(localTime)),
      time: formatClockTime(localTime),
    });
  }

  return {
    language,
    t,
    localize: (text) => text[language],
    formatPattern,
    formatDate,
    formatLocalTime,
    formatDateWithWeekday(date) {
      // Chinese text can wrap between any two characters. A word joiner keeps the weekday on one line.
      const weekday = [...formatPattern(date, 'ddd')].join(language === 'zh' ? WORD_JOINER : '');
      return t('common.formats.dateWithWeekday', { date: formatDate(date), weekday });
    },
    formatDateRange: (startDate, endDate) =>
      startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`,
    formatInstant: (instant) => formatLocalTime(dayjs(instant).format()),
    formatDuration(totalMinutes) {
      const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
      if (!hours) return t('common.formats.minutes', { minutes });
      return t(minutes ? 'common.formats.hoursAndMinutes' : 'common.formats.hours', { hours, minutes });
    },
    formatNumber: (value) =>
      String(value)
        .replace(/\B(?=(\d{3})+$)/g, ',')
        .replace('-', '−'),
    formatList: (items) => items.join(t('common.formats.listSeparator')),
    getErrorMessage(error) {
      if (!(error instanceof ApiError)) return t('common.errors.unexpected');
      if (error.kind === 'timeout' || error.kind === 'network') return t(`common.errors.${error.kind}`);
      return error.body?.message ?? t('common.errors.unexpected');
    },
  };
}

export const TRANSLATORS: Record<Language, Translator> = {
  en: createTranslator('en'),
  zh: createTranslator('zh'),
};

export function useTranslation(): Translator {
  return TRANSLATORS[useLanguageStore((state) => state.language)];
}
