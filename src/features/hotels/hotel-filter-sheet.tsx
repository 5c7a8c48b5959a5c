import { type ReactNode, useState } from 'react';

import type { Place } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { FilterGroup, FilterSheet } from '@/features/offers/filter-sheet';
import { useTranslation } from '@/locales/use-translation';

import {
  EMPTY_HOTEL_FILTERS,
  HOTEL_KINDS,
  type HotelFilters,
  type HotelOffer,
  listCheapestOffers,
} from './filter-hotels';

interface HotelFlagChipsProps {
  filters: HotelFilters;
  onChange(filters: HotelFilters): void;
}

/** The boolean filters, which the chip bar and the sheet both show. */
export function HotelFlagChips({ filters, onChange }: HotelFlagChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Chip
        label={t('offers.inPolicyOnly')}
        isSelected={filters.isInPolicy}
        onPress={() => onChange({ ...filters, isInPolicy: !filters.isInPolicy })}
      />
      <Chip
        label={t('hotels.breakfast')}
        isSelected={filters.hasBreakfast}
        onPress={() => onChange({ ...filters, hasBreakfast: !filters.hasBreakfast })}
      />
    </>
  );
}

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
      <ChipGroup label={t('hotels.filters.rate')}>
        <HotelFlagChips filters={filters} onChange={setFilters} />
      </ChipGroup>
    </FilterSheet>
  );
}
