import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ImportReport } from '@/api/schema';
import { Banner } from '@/components/banner';
import { CardList } from '@/components/card-list';
import { SegmentedControl } from '@/components/segmented-control';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { ChangeCard, CountsCard, RowErrorCard } from './report-cards';

const COUNT_FIELDS = { errors: 'error_count', additions: 'added_count', updates: 'updated_count' } as const;

type ListName = keyof typeof COUNT_FIELDS;

const LIST_NAMES = Object.keys(COUNT_FIELDS) as ListName[];

export function ImportPreview({ report }: { report: ImportReport }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const [selectedName, setSelectedName] = useState<ListName>();
  const listNames = LIST_NAMES.filter((name) => report[COUNT_FIELDS[name]] > 0);
  const listName = listNames.find((name) => name === selectedName) ?? listNames[0] ?? 'additions';
  const items = report[listName].map((entry, index) => ({ id: `${listName}:${index}`, entry }));
  const totalCount = report[COUNT_FIELDS[listName]];
  const header = (
    <View className="gap-3">
      {report.error_count > 0 && (
        <Banner
          tone="error"
          title={t('employees.import.errorsTitle', { count: report.error_count })}
          message={t('employees.import.errorsMessage')}
        />
      )}
      <CountsCard report={report} />
      {report.deactivated_count > 0 && (
        <Banner
          tone="warning"
          message={t('employees.import.deactivations', { count: report.deactivated_count })}
        />
      )}
      {listNames.length > 1 && (
        <SegmentedControl
          options={listNames.map((value) => ({ value, label: t(`employees.import.tabs.${value}`) }))}
          value={listName}
          onChange={setSelectedName}
        />
      )}
      {totalCount > items.length && (
        <Text className="text-caption text-muted">
          {t('employees.import.truncated', {
            shownCount: formatNumber(items.length),
            totalCount: formatNumber(totalCount),
          })}
        </Text>
      )}
    </View>
  );
  return (
    <View className="flex-1 overflow-hidden">
      <CardList
        items={items}
        header={header}
        empty={
          <EmptyState
            icon="done-all"
            tone="success"
            title={t('employees.import.upToDateTitle')}
            message={t('employees.import.upToDateMessage')}
          />
        }
        renderItem={({ entry }) =>
          'message' in entry ? (
            <RowErrorCard error={entry} />
          ) : (
            <ChangeCard change={entry} isAddition={listName === 'additions'} />
          )
        }
      />
    </View>
  );
}
