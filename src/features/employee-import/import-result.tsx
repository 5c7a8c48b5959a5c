import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ImportReport } from '@/api/schema';
import { Button } from '@/components/button';
import { BottomBar } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { CountsCard } from './report-cards';

export function ImportResult({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = report.added_count;
  return (
    <>
      <ScrollContent className="justify-center gap-0">
        {/* Without the wrapper, the picture would grow and push the counts to the bottom. */}
        <View>
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('employees.import.resultTitle')}
            message={count > 0 ? t('employees.import.resultInvitations', { count }) : undefined}
          />
        </View>
        <CountsCard report={report} />
      </ScrollContent>
      <BottomBar>
        <Button
          title={t('employees.import.viewEmployees')}
          onPress={() => navigation.dispatch(StackActions.popTo('Employees'))}
        />
      </BottomBar>
    </>
  );
}
