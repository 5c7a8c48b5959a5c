import type {
  ApprovalKind,
  ApprovalStatus,
  AuditChange,
  AuditEntryView,
  AuditField,
  Cabin,
  DayCounting,
  EmployeeStatus,
  Language,
  Role,
  SeatClass,
  TravelType,
  WebhookEventType,
  WebhookFormat,
} from '@/api/schema';
import { formatMoney } from '@/lib/money';
import type { Translator } from '@/locales/use-translation';
import { LANGUAGE_NAMES } from '@/session/language';

export interface ChangeText {
  label: string;
  /** Undefined for a value that describes the action and replaced none. */
  before?: string;
  value: string;
}

/** The fields whose strings are enum values or ISO dates. Other strings are shown as they were typed. */
const STRING_FORMATTERS: Partial<Record<AuditField, (translator: Translator, value: string) => string>> = {
  flight_max_cabin: ({ t }, value) => t(`travel.cabins.${value as Cabin}`),
  train_max_seat: ({ t }, value) => t(`travel.seatClasses.${value as SeatClass}`),
  request_exempt_types: ({ t }, value) => t(`travel.types.${value as TravelType}`),
  day_counting: ({ t }, value) => t(`expenses.perDiem.dayCounting.${value as DayCounting}`),
  role: ({ t }, value) => t(`common.roles.${value as Role}`),
  employee_status: ({ t }, value) => t(`employees.statuses.${value as EmployeeStatus}`),
  approval_kind: ({ t }, value) => t(`approvals.kinds.${value as ApprovalKind}`),
  approval_status: ({ t }, value) => t(`approvals.statuses.${value as ApprovalStatus}`),
  webhook_format: ({ t }, value) => t(`integrations.formats.${value as WebhookFormat}.name`),
  webhook_events: ({ t }, value) => t(`integrations.events.${value as WebhookEventType}`),
  webhook_language: (_translator, value) => LANGUAGE_NAMES[value as Language],
  date: formatFullDate,
  valid_from: formatFullDate,
  valid_until: formatFullDate,
  bill_month: ({ t, formatPattern }, value) => formatPattern(value, t('audit.values.month')),
  start_time: ({ formatLocalTime }, value) => formatLocalTime(value),
};

function formatFullDate({ t, formatPattern }: Translator, date: string): string {
  return formatPattern(date, t('common.formats.dateWithYear'));
}

function formatValue(translator: Translator, field: AuditField, value: AuditChange['after']): string {
  const { t, formatList, formatNumber, localize } = translator;
  if (value === null) return t('common.none');
  if (typeof value === 'boolean') return t(value ? 'audit.values.yes' : 'audit.values.no');
  if (typeof value === 'number') return field.endsWith('_fen') ? formatMoney(value) : formatNumber(value);
  if (typeof value === 'string') return STRING_FORMATTERS[field]?.(translator, value) ?? value;
  return Array.isArray(value)
    ? formatList(value.map((item) => formatValue(translator, field, item)))
    : localize(value);
}

/** Only an update shows an empty side. A created or deleted record, or a `_changed` flag, has one value. */
export function describeChanges(
  translator: Translator,
  { action, changes }: Pick<AuditEntryView, 'action' | 'changes'>,
): ChangeText[] {
  return changes.map(({ field, before, after }) => {
    const label = translator.t(`audit.fields.${field}`);
    const hasBothSides =
      (action.endsWith('_updated') && !field.endsWith('_changed')) || (before !== null && after !== null);
    if (!hasBothSides) return { label, value: formatValue(translator, field, after ?? before) };
    return {
      label,
      before: formatValue(translator, field, before),
      value: formatValue(translator, field, after),
    };
  });
}
