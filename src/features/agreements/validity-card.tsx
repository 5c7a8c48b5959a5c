import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { AgreementForm } from '@/api/schema';
import { Card } from '@/components/card';
import { DateField } from '@/components/form/date-field';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { AgreementStatusPill } from './agreement-status-pill';

export function ValidityCard({ control }: { control: Control<AgreementForm> }): ReactNode {
  const { t } = useTranslation();
  const { field: startDate, fieldState: startState } = useController({ control, name: 'valid_from' });
  const { field: endDate, fieldState: endState } = useController({ control, name: 'valid_until' });
  function selectStartDate(date: string): void {
    startDate.onChange(date);
    if (date > endDate.value) endDate.onChange(date);
  }
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Text role="heading" className="flex-1 font-bold text-button">
          {t('admin.agreements.validity')}
        </Text>
        <AgreementStatusPill validity={{ valid_from: startDate.value, valid_until: endDate.value }} />
      </View>
      <DateField
        showsYear
        label={t('admin.agreements.validFrom')}
        error={startState.error?.message}
        value={startDate.value}
        onChange={selectStartDate}
      />
      <DateField
        showsYear
        label={t('admin.agreements.validUntil')}
        hint={t('admin.agreements.validityHint')}
        error={endState.error?.message}
        minDate={startDate.value}
        value={endDate.value}
        onChange={endDate.onChange}
      />
    </Card>
  );
}
