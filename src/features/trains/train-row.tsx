import { memo, type ReactNode } from 'react';

import type { TrainDetails } from '@/api/schema';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { DepartureRow } from '@/features/offers/departure-row';
import { TrainLeg } from '@/features/offers/leg-diagram';
import { getFirst } from '@/lib/lists';
import { useTranslation } from '@/locales/use-translation';

import { rankSeats, type Train } from './filter-trains';
import { describeAvailability, SeatClassTile, type SeatSelection } from './seat-class-tile';

const TrainSummary = memo(function TrainSummary({ train }: { train: TrainDetails }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TrainLeg isCompact train={train} />
      <Text numberOfLines={1} className="font-bold text-caption">
        {train.train_number}
        {train.is_high_speed && <Text className="text-caption text-muted"> · {t('trains.highSpeed')}</Text>}
      </Text>
    </>
  );
});

/** Filtering regroups the offers into new `Train`s, so the parts are memoized instead of the row. */
export function TrainRow({ train, ...selection }: SeatSelection & { train: Train }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const views = rankSeats(train.views, selection.allowsWaitlist);
  const lead = getFirst(views);
  const summarizedCount = useIsNarrow() ? 1 : 2;
  const availabilities = views.slice(0, summarizedCount).map(({ offer: { details } }) =>
    t('trains.seats.summary', {
      seatClass: t(`travel.seatClasses.${details.seat_class}`),
      availability: describeAvailability(translator, details, selection.allowsWaitlist).label,
    }),
  );
  return (
    <DepartureRow
      id={train.id}
      summary={<TrainSummary train={train.details} />}
      caption={availabilities.join(' · ')}
      verdict={lead.verdict}
      expandLabel={t('trains.seats.classCount', { count: views.length })}
      leadTile={<SeatClassTile isLead view={lead} {...selection} />}
      renderTiles={() => views.map((view) => <SeatClassTile key={view.id} view={view} {...selection} />)}
    />
  );
}
