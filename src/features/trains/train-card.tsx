import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { TrainLeg } from '@/features/offers/train-leg';

import type { Train } from './filter-trains';
import { SeatClassRow, type SeatSelection } from './seat-class-row';

export function TrainCard({ train, ...selection }: SeatSelection & { train: Train }): ReactNode {
  return (
    <Card className="gap-0 p-0 pb-1">
      <View className="px-4 py-2">
        <TrainLeg train={train.details} />
      </View>
      {train.views.map((view) => (
        <SeatClassRow key={view.id} view={view} {...selection} />
      ))}
    </Card>
  );
}
