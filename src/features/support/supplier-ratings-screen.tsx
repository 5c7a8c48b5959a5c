import type { ReactNode } from 'react';

import { CardList } from '@/components/card-list';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useSupplierRatings } from './ratings/queries';
import { SupplierCard } from './ratings/summary-cards';

export function SupplierRatingsScreen({ navigation }: ScreenProps<'SupplierRatings'>): ReactNode {
  const { t } = useTranslation();
  const query = useSupplierRatings();
  return (
    <Screen header={<Header title={t('admin.ratings.title')} subtitle={t('support.ratings.lowestFirst')} />}>
      <QueryContent query={query}>
        {(summaries) => (
          <CardList
            items={summaries.map((summary) => ({
              ...summary,
              id: `${summary.travel_type}:${summary.supplier_id}`,
            }))}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon="star-half"
                title={t('support.ratings.emptyTitle')}
                message={t('support.ratings.emptyMessage')}
              />
            }
            renderItem={(summary) => (
              <SupplierCard
                summary={summary}
                onPress={() =>
                  navigation.navigate('SupplierRatingDetail', {
                    supplierId: summary.supplier_id,
                    travelType: summary.travel_type,
                  })
                }
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
