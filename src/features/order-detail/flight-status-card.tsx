import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FlightState, FlightStatus } from '@/api/schema';
import { Card } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

const STATE_TONES: Record<FlightState, Tone> = {
  on_time: 'success',
  delayed: 'warning',
  departed: 'primary',
  landed: 'muted',
  cancelled: 'error',
};

export function FlightStatusCard({ status }: { status: FlightStatus }): ReactNode {
  const { t, formatDuration, formatLocalTime } = useTranslation();
  const label = t(`orders.flightStatus.${status.state}`, { duration: formatDuration(status.delay_minutes) });
  const facts = [
    { label: t('travel.facts.departs'), value: formatLocalTime(status.estimated_departure_time) },
    { label: t('travel.facts.arrives'), value: formatLocalTime(status.estimated_arrival_time) },
    { label: t('orders.flightStatus.gate'), value: status.gate ?? t('orders.flightStatus.gateUnknown') },
  ];
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" className="shrink font-bold text-button">
          {t('orders.flightStatus.title')}
        </Text>
        <Pill tone={STATE_TONES[status.state]} label={label} />
      </View>
      {status.state !== 'cancelled' && <FactRow facts={facts} />}
    </Card>
  );
}
