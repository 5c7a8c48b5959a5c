import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/card';

import type { Train } from './filter-trains';
import { SeatClassTile, type SeatSelection } from './seat-class-tile';
import { TrainLeg } from './train-leg';

/** Filtering regroups the offers into new `Train`s, so the parts are memoized instead of the card. */
export function TrainCard({ train, ...selection }: SeatSelection & { train: Train }): ReactNode {
  return (
    <Card className="gap-2 px-0 pb-3 pt-2.5">
      <View className="px-4">
        <TrainLeg train={train.details} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, gap: 6, paddingHorizontal: 12 }}
      >
        {train.views.map((view) => (
          <SeatClassTile key={view.offer.details.seat_class} view={view} {...selection} />
        ))}
      </ScrollView>
    </Card>
  );
}
