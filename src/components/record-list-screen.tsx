import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '@/locales/use-translation';

import { Button } from './button';
import { CardList } from './card-list';
import { Header } from './header';
import type { IconName } from './icon';
import { QueryContent } from './query-content';
import { BottomBar, Screen } from './screen';
import { EmptyState } from './states';

interface RecordListScreenProps<Item> {
  /** Names the group of `admin` strings. */
  kind: 'agreements' | 'costCentres' | 'departments' | 'grades' | 'legalEntities';
  icon: IconName;
  query: UseQueryResult<Item[]>;
  isListed?(item: Item): boolean;
  renderItem(item: Item): ReactElement;
  onAdd(): void;
}

/** A list of the company's records, above a button that adds one. */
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
