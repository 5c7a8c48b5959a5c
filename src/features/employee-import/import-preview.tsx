import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { CardList } from '@/components/card-list';
import { SegmentedControl } from '@/components/segmented-control';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { ImportNotices, type ImportNoticesProps } from './import-notices';
import { ChangeCard, CountsCard, RowErrorCard } from './report-cards';

const LIST_NAMES = ['errors', 'warnings', 'additions', 'updates'] as const;

type ListName = (typeof LIST_NAMES)[number];

export function ImportPreview(props: ImportNoticesProps): ReactNode {
  const { report } = props;
  const { t, formatNumber } = useTranslation();
  const [selectedName, setSelectedName] = useState<ListName>();
  const counts = {
    errors: report.error_count,
    warnings: report.warnings.length,
    additions: report.added_count,
    updates: report.updated_count,
  };
  const listNames = LIST_NAMES.filter((name) => counts[name] > 0);
  const listName = listNames.find((name) => name === selectedName) ?? listNames[0] ?? 'additions';
  const items = report[listName].map((entry, index) => ({ id: `${listName}:${index}`, entry }));
  const totalCount = counts[listName];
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
      <ImportNotices {...props} />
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
            <RowErrorCard error={entry} tone={listName === 'errors' ? 'error' : 'warning'} />
          ) : (
            <ChangeCard change={entry} isAddition={listName === 'additions'} />
          )
        }
      />
    </View>
  );
}
