import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EmployeeView } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

export function EmployeeCard({ employee }: { employee: EmployeeView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, role, status, approver } = employee;
  const captions = [
    [employee.employee_number, employee.email].filter(Boolean).join(' · '),
    [employee.department, employee.grade?.name].filter(Boolean).join(' · '),
    approver?.is_in_effect && t('admin.employees.approvedBy', { name: approver.name }),
  ].filter(Boolean);
  return (
    <Card
      className="flex-row items-center py-3"
      onPress={() => navigation.navigate('EmployeeEditor', { employeeId: employee.id })}
    >
      <Avatar name={name} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text className="shrink font-semibold text-row">{name}</Text>
          {role !== 'traveller' && (
            <Pill tone={role === 'admin' ? 'accent' : 'primary'} label={t(`common.roles.${role}`)} />
          )}
          {employee.is_invitation_undeliverable && (
            <Pill tone="error" label={t('employees.invitation.undeliverable')} />
          )}
          {status !== 'active' && !employee.is_invitation_undeliverable && (
            <Pill
              tone={status === 'invited' ? 'warning' : 'muted'}
              label={t(`employees.statuses.${status}`)}
            />
          )}
        </View>
        {captions.map((caption, index) => (
          <Text key={index} numberOfLines={1} className="text-caption text-muted">
            {caption}
          </Text>
        ))}
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}
