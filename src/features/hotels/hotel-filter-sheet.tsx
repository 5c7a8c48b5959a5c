import { type ReactNode, useState } from 'react';

import type { Place } from '@/api/schema';
import { ChipGroup } from '@/components/chip';
import { FilterGroup, FilterSheet } from '@/features/offers/filter-sheet';
import { FlagChips } from '@/features/offers/flag-chips';
import { useTranslation } from '@/locales/use-translation';

import {
  EMPTY_HOTEL_FILTERS,
  HOTEL_FLAGS,
  HOTEL_KINDS,
  type HotelFilters,
  type HotelOffer,
  listCheapestOffers,
} from './filter-hotels';

interface HotelFilterSheetProps {
  /** The unfiltered results. */
  views: HotelOffer[];
  districts: Place[];
  filters: HotelFilters;
  onApply(filters: HotelFilters): void;
  onClose(): void;
}

export function HotelFilterSheet({
  views,
  districts,
  onApply,
  onClose,
  ...applied
}: HotelFilterSheetProps): ReactNode {
  const { t, localize } = useTranslation();
  const [filters, setFilters] = useState(applied.filters);
  const updateFilters = (changes: Partial<HotelFilters>): void => setFilters({ ...filters, ...changes });
  const starCounts = new Set([
    ...views.map(({ offer }) => offer.details.hotel.star_count),
    ...applied.filters.starCounts,
  ]);
  return (
    <FilterSheet
      applyTitle={t('hotels.filters.apply', { count: listCheapestOffers(views, filters).length })}
      onApply={() => onApply(filters)}
      onReset={() => setFilters(EMPTY_HOTEL_FILTERS)}
      onClose={onClose}
    >
      <ChipGroup>
        <FlagChips flags={HOTEL_FLAGS} filters={filters} onFiltersChange={setFilters} />
      </ChipGroup>
      <FilterGroup
        label={t('hotels.area')}
        options={districts.map(({ id, name }) => ({ value: id, label: localize(name) }))}
        selection={filters.districtIds}
        onChange={(districtIds) => updateFilters({ districtIds })}
      />
      <FilterGroup
        label={t('hotels.filters.stars')}
        options={[...starCounts]
          .sort((a, b) => a - b)
          .map((count) => ({ value: count, label: t('hotels.stars', { count }) }))}
        selection={filters.starCounts}
        onChange={(selection) => updateFilters({ starCounts: selection })}
      />
      <FilterGroup
        label={t('hotels.filters.kind')}
        options={HOTEL_KINDS.map((kind) => ({ value: kind, label: t(`hotels.kinds.${kind}`) }))}
        selection={filters.kinds}
        onChange={(kinds) => updateFilters({ kinds })}
      />
    </FilterSheet>
  );
}
