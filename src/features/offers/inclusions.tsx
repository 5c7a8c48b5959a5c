import type { ReactNode } from 'react';

import type { SupplierOffer } from '@/api/schema';
import { Divider } from '@/components/card';
import { FactRow, type LabelledValue } from '@/components/detail-row';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { formatDistance } from './format-distance';

function listInclusions(translator: Translator, { details, supplier }: SupplierOffer): LabelledValue[] {
  const { t, localize } = translator;
  const formatFlag = (isIncluded: boolean): string =>
    t(isIncluded ? 'checkout.inclusions.included' : 'checkout.inclusions.notIncluded');
  const formatWeight = (weight: number): string =>
    weight ? t('checkout.inclusions.weight', { weight }) : formatFlag(false);
  switch (details.type) {
    case 'flight':
      return [
        { label: t('checkout.inclusions.cabinBag'), value: formatWeight(details.baggage.cabin_kg) },
        { label: t('checkout.inclusions.checkedBag'), value: formatWeight(details.baggage.checked_kg) },
        { label: t('checkout.inclusions.meal'), value: formatFlag(details.has_meal) },
      ];
    case 'hotel':
      return [
        { label: t('checkout.inclusions.bed'), value: localize(details.room.bed) },
        {
          label: t('checkout.inclusions.roomSize'),
          value: t('hotels.detail.roomArea', { area: details.room.area_square_metres }),
        },
        { label: t('checkout.inclusions.breakfast'), value: formatFlag(details.has_breakfast) },
      ];
    case 'car':
      return [
        { label: t('checkout.inclusions.provider'), value: localize(supplier.name) },
        { label: t('checkout.inclusions.seats'), value: String(details.seat_count) },
        {
          label: t('checkout.inclusions.distance'),
          value: formatDistance(translator, details.distance_metres),
        },
      ];
    case 'meal':
      return [{ label: t('orders.detail.address'), value: localize(details.restaurant.address) }];
    case 'train':
      return [];
  }
}

/** What the price includes, as a band of a `DetailsCard`. */
export function Inclusions({ offer }: { offer: SupplierOffer }): ReactNode {
  const facts = listInclusions(useTranslation(), offer);
  if (facts.length === 0) return null;
  return (
    <>
      <Divider className="-mx-4" />
      <FactRow facts={facts} />
    </>
  );
}
