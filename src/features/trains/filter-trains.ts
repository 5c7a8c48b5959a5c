import type { TrainDetails, TransferView } from '@/api/schema';
import { type DayPeriod, getDayPeriod, groupOffers, matchesSelection } from '@/features/offers/filter-values';
import type { Flag } from '@/features/offers/flag-chips';
import type { OfferOf, SearchResponseOf } from '@/features/offers/queries';
import { getFirst } from '@/lib/lists';

export type TrainOffer = OfferOf<'train'>;
export type Transfer = TransferView & { legs: [TrainOffer, TrainOffer] };

/** One train, with an offer for each of its seat classes in ascending order of price. */
export interface Train {
  id: string;
  details: TrainDetails;
  views: TrainOffer[];
}

export interface TrainResults {
  views: TrainOffer[];
  transfers: Transfer[];
}

export const TRAIN_SORTS = ['departure', 'duration', 'price'] as const;

export type TrainSort = (typeof TRAIN_SORTS)[number];

export type TrainFilters = {
  isHighSpeed: boolean;
  hasSeats: boolean;
  isInPolicy: boolean;
  departurePeriods: DayPeriod[];
  departureStationIds: string[];
  arrivalStationIds: string[];
};

export const EMPTY_TRAIN_FILTERS: TrainFilters = {
  isHighSpeed: false,
  hasSeats: false,
  isInPolicy: false,
  departurePeriods: [],
  departureStationIds: [],
  arrivalStationIds: [],
};

export const TRAIN_FLAGS: Flag<TrainFilters>[] = [
  { name: 'isInPolicy', labelKey: 'offers.inPolicyOnly' },
  { name: 'isHighSpeed', labelKey: 'trains.filters.highSpeed' },
  { name: 'hasSeats', labelKey: 'trains.filters.hasSeats' },
];

/** A change replaces one ticket with one other, so it has no transfers. */
export function getTrainResults(
  response: SearchResponseOf<'train'> | undefined,
  isChange: boolean,
): TrainResults {
  // The server gives a transfer exactly two legs, both trains.
  const transfers = (response?.transfers ?? []) as Transfer[];
  return { views: response?.offers ?? [], transfers: isChange ? [] : transfers };
}

/** For a direct train, `first` and `last` are the same offer. */
function matchesFilters(first: TrainOffer, last: TrainOffer, filters: TrainFilters): boolean {
  const { departure } = first.offer.details;
  return (
    [first, last].every(
      ({ verdict, offer: { details } }) =>
        (!filters.isHighSpeed || details.is_high_speed) &&
        (!filters.hasSeats || details.availability === 'available') &&
        (!filters.isInPolicy || verdict.in_policy),
    ) &&
    matchesSelection(filters.departurePeriods, getDayPeriod(departure.local_time)) &&
    matchesSelection(filters.departureStationIds, departure.station.id) &&
    matchesSelection(filters.arrivalStationIds, last.offer.details.arrival.station.id)
  );
}

export function filterResults({ views, transfers }: TrainResults, filters: TrainFilters): TrainResults {
  return {
    views: views.filter((view) => matchesFilters(view, view, filters)),
    transfers: transfers.filter(({ legs }) => matchesFilters(legs[0], legs[1], filters)),
  };
}

/** `views` must be in ascending order of price. A train that calls at two stations of a city is listed for each. */
export function groupByTrain(views: TrainOffer[]): Train[] {
  return groupOffers(views, ({ offer: { details } }) =>
    [details.train_number, details.departure.station.id, details.arrival.station.id].join(' '),
  ).map((group) => ({ ...group, details: getFirst(group.views).offer.details }));
}

export function isBookable({ availability }: TrainDetails, allowsWaitlist: boolean): boolean {
  return availability === 'available' || (availability === 'waitlist' && allowsWaitlist);
}

/** Bookable classes precede the others, then those in policy, then those with seats. Ties keep their order. */
export function rankSeats(views: TrainOffer[], allowsWaitlist: boolean): TrainOffer[] {
  function getRank({ verdict, offer: { details } }: TrainOffer): number {
    if (!isBookable(details, allowsWaitlist)) return Number.MAX_SAFE_INTEGER;
    return (verdict.in_policy ? 0 : 2) + (details.availability === 'available' ? 0 : 1);
  }
  return [...views].sort((a, b) => getRank(a) - getRank(b));
}

function sortByKeys<Item>(
  items: Item[],
  sort: TrainSort,
  getKeys: (item: Item) => Record<TrainSort, number>,
): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys(item) }))
    .sort((a, b) => a.keys[sort] - b.keys[sort] || a.keys.price - b.keys.price)
    .map(({ item }) => item);
}

/** Ascending. A train's price is that of its cheapest class with seats, and trains without seats cost most. */
export function sortTrains(trains: Train[], sort: TrainSort): Train[] {
  return sortByKeys(trains, sort, ({ details, views }) => ({
    departure: Date.parse(details.departure.local_time),
    duration: details.duration_minutes,
    price:
      views.find(({ offer }) => offer.details.availability === 'available')?.offer.price_fen ??
      Number.MAX_SAFE_INTEGER,
  }));
}

export function sortTransfers(transfers: Transfer[], sort: TrainSort): Transfer[] {
  return sortByKeys(transfers, sort, ({ legs, duration_minutes, price_fen }) => ({
    departure: Date.parse(legs[0].offer.details.departure.local_time),
    duration: duration_minutes,
    price: price_fen,
  }));
}
