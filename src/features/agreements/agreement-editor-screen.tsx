import type { ReactNode } from 'react';

import type { Supplier } from '@/api/schema';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { AgreementFields } from './agreement-fields';
import { useAgreements, useSuppliers } from './queries';

export function AgreementEditorScreen({ route, navigation }: ScreenProps<'AgreementEditor'>): ReactNode {
  const { t } = useTranslation();
  const agreementId = route.params?.agreementId;
  const suppliersQuery = useSuppliers();
  const agreementsQuery = useAgreements();

  function renderFields(suppliers: Supplier[]): ReactNode {
    if (!agreementId) return <AgreementFields suppliers={suppliers} />;
    return (
      <QueryContent query={agreementsQuery}>
        {(agreements) => {
          const agreement = agreements.find(({ id }) => id === agreementId);
          if (agreement) return <AgreementFields agreement={agreement} suppliers={suppliers} />;
          return (
            <EmptyState
              icon="handshake"
              title={t('admin.agreements.missing')}
              action={{ title: t('common.back'), onPress: navigation.goBack }}
            />
          );
        }}
      </QueryContent>
    );
  }

  return (
    <Screen header={<Header title={t(agreementId ? 'admin.agreements.edit' : 'admin.agreements.add')} />}>
      <QueryContent query={suppliersQuery}>{renderFields}</QueryContent>
    </Screen>
  );
}
