import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { SavedReportView } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Header } from '@/components/header';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Touchable } from '@/components/touchable';
import { type Translator, useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { countFilters } from './definition';
import { formatPeriod } from './format-figures';
import { useDeleteSavedReport, useSavedReports } from './queries';

function describeView(translator: Translator, { definition }: SavedReportView): string {
  const { t } = translator;
  const filterCount = countFilters(definition);
  return [
    formatPeriod(translator, definition),
    t(`reports.custom.groupings.${definition.group_by ?? 'month'}`),
    ...(filterCount ? [t('reports.views.filterCount', { count: filterCount })] : []),
  ].join(' · ');
}

function DeleteViewSheet({ view, onClose }: { view: SavedReportView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const deleteView = useDeleteSavedReport(view.id);
  return (
    <ConfirmSheet
      isDestructive
      title={t('reports.views.deleteTitle')}
      message={t('reports.views.deleteMessage', { name: view.name })}
      confirmTitle={t('common.delete')}
      mutation={deleteView}
      onConfirm={() => deleteView.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function SavedReportsScreen({ navigation }: ScreenProps<'SavedReports'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const query = useSavedReports();
  const [viewToDelete, setViewToDelete] = useState<SavedReportView | null>(null);
  return (
    <Screen header={<Header title={t('reports.views.title')} />}>
      <QueryContent query={query}>
        {(views) => (
          <>
            <CardList
              items={views}
              onRefresh={query.refetch}
              empty={
                <EmptyState
                  icon="bookmarks"
                  title={t('reports.views.emptyTitle')}
                  message={t('reports.views.emptyMessage')}
                />
              }
              renderItem={(view) => (
                <Card className="flex-row gap-0 p-0">
                  <View className="flex-1">
                    <ListRow
                      title={view.name}
                      subtitle={describeView(translator, view)}
                      onPress={() =>
                        navigation.navigate('CustomReport', { definition: view.definition, view })
                      }
                    />
                  </View>
                  <Touchable
                    aria-label={t('reports.views.deleteNamed', { name: view.name })}
                    onPress={() => setViewToDelete(view)}
                    className="w-12 items-center justify-center border-l border-border"
                  >
                    <Icon name="delete-outline" />
                  </Touchable>
                </Card>
              )}
            />
            <BottomBar>
              <Button
                icon="tune"
                title={t('reports.custom.create')}
                onPress={() =>
                  navigation.navigate('CustomReport', { definition: { group_by: 'department' } })
                }
              />
            </BottomBar>
          </>
        )}
      </QueryContent>
      {viewToDelete && <DeleteViewSheet view={viewToDelete} onClose={() => setViewToDelete(null)} />}
    </Screen>
  );
}
