import type { ReactNode } from 'react';

import type { Cabin } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { useTranslation } from '@/locales/use-translation';

const CABINS: Cabin[] = ['economy', 'premium_economy', 'business', 'first'];

export function CabinChips({ value, onChange }: { value: Cabin; onChange(cabin: Cabin): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('flights.cabin')}>
      {CABINS.map((cabin) => (
        <Chip
          key={cabin}
          label={t(`travel.cabins.${cabin}`)}
          isSelected={cabin === value}
          onPress={() => onChange(cabin)}
        />
      ))}
    </ChipGroup>
  );
}
