import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EmployeeChange, FieldChange, ImportReport, RowError } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { ChangeList } from '@/features/audit/change-list';
import { useTranslation } from '@/locales/use-translation';

export function CountsCard({ report }: { report: ImportReport }): ReactNode {
  const { t, formatNumber, formatList } = useTranslation();
  const figures = [
    { label: t('employees.import.tabs.additions'), count: report.added_count },
    { label: t('employees.import.tabs.updates'), count: report.updated_count },
    { label: t('employees.import.unchanged'), count: report.unchanged_count },
  ];
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        {figures.map(({ label, count }) => (
          <View key={label} accessible aria-label={`${label}: ${count}`} className="grow items-center">
            <Text isTabular className="font-bold text-display text-primary">
              {formatNumber(count)}
            </Text>
            <Text className="text-caption text-muted">{label}</Text>
          </View>
        ))}
      </View>
      {(report.skipped_count > 0 || report.ignored_headings.length > 0) && <Divider className="-mx-4" />}
      {report.skipped_count > 0 && (
        <DetailRow label={t('employees.import.skipped')} value={formatNumber(report.skipped_count)} />
      )}
      {report.ignored_headings.length > 0 && (
        <Text className="text-caption text-muted">
          {t('employees.import.ignored', { headings: formatList(report.ignored_headings) })}
        </Text>
      )}
    </Card>
  );
}

export function RowErrorCard({ error, tone }: { error: RowError; tone: 'error' | 'warning' }): ReactNode {
  const { t, localize } = useTranslation();
  const cell = t('employees.import.cell', { row: error.row_number, column: error.column_letter });
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Pill tone={tone} icon={tone} label={cell} />
        <Text className="shrink text-muted">
          {[error.sheet_name, error.column_heading].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text numberOfLines={2} className="font-semibold text-row">
        {error.value || t('employees.import.emptyCell')}
      </Text>
      <Text>{localize(error.message)}</Text>
    </Card>
  );
}

export function ChangeCard({
  change,
  isAddition,
}: {
  change: EmployeeChange;
  isAddition: boolean;
}): ReactNode {
  const { t, localize } = useTranslation();
  const formatValue = (value: FieldChange['after']): string => (value ? localize(value) : t('common.none'));
  const changes = change.fields.map(({ label, before, after }) => ({
    label: localize(label),
    before: isAddition ? undefined : formatValue(before),
    value: formatValue(after),
  }));
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={change.name} />
        <View className="flex-1 gap-0.5">
          <Text className="font-semibold text-row">{change.name}</Text>
          <Text numberOfLines={1} className="text-caption text-muted">
            {change.email}
          </Text>
        </View>
        <Text className="max-w-[30%] self-start text-right text-caption text-muted">
          {change.row_number === null
            ? t('employees.import.namedApprover')
            : [change.sheet_name, t('employees.import.row', { row: change.row_number })]
                .filter(Boolean)
                .join('\n')}
        </Text>
      </View>
      <ChangeList changes={changes} />
    </Card>
  );
}
