import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Delegations } from '@/api/schema';
import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';

export function DelegationBanners({
  delegations: { own, received },
}: {
  delegations: Delegations;
}): ReactNode {
  const { t, formatDateRange } = useTranslation();
  const ownKey = own?.is_active ? 'own' : 'ownLater';
  return (
    <View className="gap-3">
      {own && (
        <Banner
          tone={own.is_staffed ? 'primary' : 'warning'}
          icon="supervisor-account"
          title={t(`approvals.delegation.${own.is_staffed ? ownKey : 'unstaffed'}`, {
            name: own.delegate.name,
          })}
          message={formatDateRange(own.start_date, own.end_date)}
        />
      )}
      {received.map((delegation) => (
        <Banner
          key={delegation.user.id}
          tone="primary"
          icon="supervisor-account"
          title={t(`approvals.delegation.${delegation.is_active ? 'received' : 'receivedLater'}`, {
            name: delegation.user.name,
          })}
          message={formatDateRange(delegation.start_date, delegation.end_date)}
        />
      ))}
    </View>
  );
}
