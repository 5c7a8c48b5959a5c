import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Invitation } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { useAcceptInvitation } from './queries';

export function InvitationList({ invitations }: { invitations: Invitation[] }): ReactNode {
  const { t } = useTranslation();
  const acceptInvitation = useAcceptInvitation();
  return (
    <>
      {acceptInvitation.isError && (
        <ErrorBanner
          error={acceptInvitation.error}
          onRetry={() => acceptInvitation.mutate(acceptInvitation.variables)}
        />
      )}
      {invitations.map(({ id, company_name: company, role }) => (
        <Card key={id} className="bg-background">
          <View className="flex-row items-center gap-3">
            <IconSquare name="apartment" size="card" />
            <View className="flex-1 gap-0.5">
              <Text className="font-bold text-button">{company}</Text>
              <Text className="text-muted">
                {t('auth.invitations.role', { role: t(`common.roles.${role}`) })}
              </Text>
            </View>
          </View>
          <Button
            title={t('auth.invitations.accept')}
            accessibilityLabel={t('auth.invitations.acceptNamed', { company })}
            isLoading={acceptInvitation.isPending && acceptInvitation.variables === id}
            isDisabled={acceptInvitation.isPending}
            onPress={() => acceptInvitation.mutate(id)}
          />
        </Card>
      ))}
    </>
  );
}
