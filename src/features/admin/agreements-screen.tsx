import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { AgreementCard } from './agreements/agreement-card';
import { useAgreements } from './agreements/queries';

export function AgreementsScreen({ navigation }: ScreenProps<'Agreements'>): ReactNode {
  const { t } = useTranslation();
  const query = useAgreements();
  return (
    <Screen header={<Header title={t('admin.agreements.title')} />}>
      <QueryContent query={query}>
        {(agreements) => (
          <>
            <CardList
              items={agreements}
              onRefresh={query.refetch}
              empty={
                <EmptyState
                  icon="handshake"
                  title={t('admin.agreements.emptyTitle')}
                  message={t('admin.agreements.emptyMessage')}
                />
              }
              renderItem={(agreement) => <AgreementCard agreement={agreement} />}
            />
            <BottomBar>
              <Button
                icon="add"
                title={t('admin.agreements.add')}
                onPress={() => navigation.navigate('AgreementEditor')}
              />
            </BottomBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
