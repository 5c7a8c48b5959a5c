import { type ReactNode, useState } from 'react';

import type { CostCentreUsageView } from '@/api/schema';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { CostCentreCard } from './cost-centre-card';
import { CostCentreSheet } from './cost-centre-sheet';
import { useCostCentreUsage } from './queries';

export function CostCentresScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCostCentreUsage();
  const [sheet, setSheet] = useState<{ costCentre?: CostCentreUsageView } | null>(null);
  return (
    <Screen header={<Header title={t('admin.costCentres.title')} />}>
      <QueryContent query={query}>
        {(costCentres) => (
          <>
            <CardList
              items={costCentres}
              onRefresh={query.refetch}
              empty={
                <EmptyState
                  icon="account-tree"
                  title={t('admin.costCentres.emptyTitle')}
                  message={t('admin.costCentres.emptyMessage')}
                />
              }
              renderItem={(costCentre) => (
                <CostCentreCard costCentre={costCentre} onPress={() => setSheet({ costCentre })} />
              )}
            />
            <BottomBar>
              <Button icon="add" title={t('admin.costCentres.add')} onPress={() => setSheet({})} />
            </BottomBar>
          </>
        )}
      </QueryContent>
      {sheet && <CostCentreSheet costCentre={sheet.costCentre} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
