import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EmployeeView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { type IconName, IconSquare } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import { useReactivateEmployee, useResendInvitation } from './queries';

interface ActionCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  actionTitle: string;
  mutation: { isPending: boolean; error: unknown };
  onPress(): void;
}

function ActionCard({
  icon,
  tone,
  title,
  message,
  actionTitle,
  mutation,
  onPress,
}: ActionCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconSquare name={icon} tone={tone} size="card" />
        <View className="flex-1 gap-0.5">
          <Text className="font-bold text-row">{title}</Text>
          <Text className="text-muted">{message}</Text>
        </View>
      </View>
      <ErrorBanner error={mutation.error} onRetry={onPress} />
      <Button
        variant="outline"
        size="small"
        title={actionTitle}
        isLoading={mutation.isPending}
        onPress={onPress}
      />
    </Card>
  );
}

/** Says why an invited or deactivated employee has no access. For an active one, it opens their arrangers. */
export function AccessCard({ employee }: { employee: EmployeeView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, email, status, is_invitation_undeliverable: isUndeliverable } = employee;
  const resendInvitation = useResendInvitation(id);
  const reactivateEmployee = useReactivateEmployee(id);
  const sentMessage = t('employees.invitation.sent', { email });

  if (status === 'active') {
    return (
      <RowGroup>
        <ListRow
          icon="support-agent"
          title={t('travellers.arrangers.title')}
          subtitle={t('travellers.arrangers.theirs', { name })}
          onPress={() => navigation.navigate('Arrangers', { employee: { id, name } })}
        />
      </RowGroup>
    );
  }
  if (status === 'invited') {
    return (
      <ActionCard
        icon={isUndeliverable ? 'cancel-schedule-send' : 'schedule-send'}
        tone={isUndeliverable ? 'error' : 'warning'}
        title={t(isUndeliverable ? 'employees.invitation.undeliverable' : 'employees.invitation.title')}
        message={t(
          isUndeliverable ? 'employees.invitation.undeliverableMessage' : 'employees.invitation.message',
        )}
        actionTitle={t('employees.invitation.resend')}
        mutation={resendInvitation}
        onPress={() => resendInvitation.mutate(undefined, { onSuccess: () => showToast(sentMessage) })}
      />
    );
  }
  return (
    <ActionCard
      icon="person-off"
      tone="muted"
      title={t('employees.reactivation.title')}
      message={t('employees.reactivation.message')}
      actionTitle={t('employees.reactivation.confirm')}
      mutation={reactivateEmployee}
      onPress={() =>
        reactivateEmployee.mutate(undefined, {
          onSuccess: (result) =>
            showToast(result.is_active ? t('employees.reactivation.done', { name }) : sentMessage),
        })
      }
    />
  );
}
