import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { Header } from '@/components/header';
import type { IconName } from '@/components/icon';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

interface RecordListScreenProps<Item> {
  /** Names the group of `admin` strings. */
  kind: 'departments' | 'grades' | 'legalEntities';
  icon: IconName;
  query: UseQueryResult<Item[]>;
  isListed?(item: Item): boolean;
  renderItem(item: Item): ReactElement;
  onAdd(): void;
}

export function RecordListScreen<Item extends { id: string }>({
  kind,
  icon,
  query,
  isListed,
  renderItem,
  onAdd,
}: RecordListScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t(`admin.${kind}.title`)} subtitle={t(`admin.${kind}.summary`)} />}>
      <QueryContent query={query}>
        {(items) => (
          <>
            <CardList
              items={isListed ? items.filter(isListed) : items}
              onRefresh={query.refetch}
              empty={
                <EmptyState
                  icon={icon}
                  title={t(`admin.${kind}.emptyTitle`)}
                  message={t(`admin.${kind}.emptyMessage`)}
                />
              }
              renderItem={renderItem}
            />
            <BottomBar>
              <Button icon="add" title={t(`admin.${kind}.add`)} onPress={onAdd} />
            </BottomBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
