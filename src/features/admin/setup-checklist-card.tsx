import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SetupChecklist } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { useDismissChecklist } from './queries';

const ROUTES_BY_STEP = {
  policy: 'PolicyEditor',
  cost_centres: 'CostCentres',
  employees: 'Employees',
  approvers: 'Employees',
  support_contacts: 'SupportSettings',
} as const;

export function SetupChecklistCard({ checklist }: { checklist: SetupChecklist }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissChecklist = useDismissChecklist();
  const { items, done_count: doneCount } = checklist;
  if (!checklist.is_visible) return null;
  return (
    <Card className="gap-2 pb-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" className="font-bold text-button">
            {t('employees.checklist.title')}
          </Text>
          <Text className="text-caption text-muted">
            {t('employees.checklist.progress', { doneCount, stepCount: items.length })}
          </Text>
        </View>
        <Touchable
          aria-label={t('employees.checklist.dismiss')}
          disabled={dismissChecklist.isPending}
          onPress={() => dismissChecklist.mutate()}
          className="-mr-3 -mt-3 h-11 w-11 items-center justify-center"
        >
          <Icon name="close" />
        </Touchable>
      </View>
      <ProgressBar fraction={doneCount / items.length} tone="success" />
      <ErrorBanner error={dismissChecklist.error} onRetry={dismissChecklist.mutate} />
      <View>
        {items.map(({ step, is_done: isDone }) => {
          const title = t(`employees.checklist.steps.${step}`);
          return (
            <Touchable
              key={step}
              aria-label={isDone ? t('employees.checklist.doneStep', { step: title }) : title}
              onPress={() => navigation.navigate(ROUTES_BY_STEP[step])}
              className="min-h-11 flex-row items-center gap-3 py-2"
            >
              <Icon
                name={isDone ? 'check-circle' : 'radio-button-unchecked'}
                size={22}
                color={isDone ? 'success' : 'input-border'}
              />
              <Text className={mergeClasses('flex-1 text-row', isDone ? 'text-muted' : 'font-medium')}>
                {title}
              </Text>
              {!isDone && <Icon name="chevron-right" />}
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
