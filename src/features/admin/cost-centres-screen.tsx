import { type ReactNode, useState } from 'react';

import type { CostCentreView } from '@/api/schema';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useCostCentres } from '@/features/cost-centres/queries';
import { useTranslation } from '@/locales/use-translation';

import { CostCentreSheet } from './cost-centres/cost-centre-sheet';

export function CostCentresScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCostCentres();
  const [sheet, setSheet] = useState<{ costCentre?: CostCentreView } | null>(null);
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
                <RowGroup>
                  <ListRow
                    icon="account-tree"
                    tone={costCentre.is_active ? 'primary' : 'muted'}
                    title={costCentre.name}
                    subtitle={costCentre.code}
                    trailing={!costCentre.is_active && <Pill label={t('admin.inactive')} />}
                    onPress={() => setSheet({ costCentre })}
                  />
                </RowGroup>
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
