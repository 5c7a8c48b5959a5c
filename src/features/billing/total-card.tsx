import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';

interface TotalCardProps {
  label: string;
  totalFen: number;
  caption: string;
  pill: ReactNode;
}

export function TotalCard({ label, totalFen, caption, pill }: TotalCardProps): ReactNode {
  return (
    <Card className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text className="shrink text-muted">{label}</Text>
        {pill}
      </View>
      <Text
        isTabular
        aria-label={`${label}: ${formatMoney(totalFen)}`}
        className="font-bold text-hero text-primary"
      >
        {formatMoney(totalFen)}
      </Text>
      <Text className="text-muted">{caption}</Text>
    </Card>
  );
}
