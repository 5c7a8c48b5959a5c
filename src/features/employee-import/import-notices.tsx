import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ImportReport } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SwitchRow } from '@/components/form/switch-row';
import { Text } from '@/components/text';
import { type Translator, useTranslation } from '@/locales/use-translation';

import type { ImportOptions } from './queries';

const MAX_NAME_COUNT = 12;
const ENCODINGS = [
  { encoding: 'gb18030', name: 'GBK' },
  { encoding: 'utf_8', name: 'UTF-8' },
  { encoding: 'cp1252', name: 'Windows-1252' },
] as const;

function formatNames({ t, formatList }: Translator, names: string[]): string {
  const list = formatList(names.slice(0, MAX_NAME_COUNT));
  const count = names.length - MAX_NAME_COUNT;
  return count > 0 ? t('employees.import.moreNames', { list, count }) : list;
}

export interface ImportNoticesProps {
  report: ImportReport;
  options: ImportOptions;
  onChangeOptions(changes: ImportOptions): void;
}

/** What an import does besides adding and updating rows, and the questions that it asks. */
export function ImportNotices({ report, options, onChangeOptions }: ImportNoticesProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const creations = [
    { key: 'newDepartments', icon: 'lan', names: report.new_departments },
    { key: 'newGrades', icon: 'military-tech', names: report.new_grades },
  ] as const;
  return (
    <>
      {report.needs_encoding && (
        <Card title={t('employees.import.encodingTitle')}>
          <Text className="text-muted">{t('employees.import.encodingMessage')}</Text>
          <View className="flex-row flex-wrap gap-3">
            {ENCODINGS.map(({ encoding, name }, index) => (
              <Button
                key={encoding}
                size="small"
                className="grow"
                variant={index === 0 ? 'primary' : 'outline'}
                title={t('employees.import.readAs', { name })}
                onPress={() => onChangeOptions({ encoding })}
              />
            ))}
          </View>
        </Card>
      )}
      {report.deactivated_count > 0 && (
        <Banner
          tone="warning"
          message={t('employees.import.deactivations', { count: report.deactivated_count })}
        />
      )}
      {report.returning_count > 0 && (
        <Card>
          <Banner
            tone="warning"
            title={t('employees.import.returningTitle', { count: report.returning_count })}
            message={formatNames(translator, report.returning_names)}
          />
          <SwitchRow
            label={t('employees.import.restore')}
            description={t('employees.import.restoreNote')}
            value={options.restores_leavers ?? false}
            onChange={(value) => onChangeOptions({ restores_leavers: value })}
          />
        </Card>
      )}
      {creations.map(
        ({ key, icon, names }) =>
          names.length > 0 && (
            <Banner
              key={key}
              tone="primary"
              icon={icon}
              title={t(`employees.import.${key}`, { count: names.length })}
              message={formatNames(translator, names)}
            />
          ),
      )}
    </>
  );
}
