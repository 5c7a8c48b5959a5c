import type { ReactNode } from 'react';

import type { Cabin } from '@/api/schema';
import { ChoiceGrid } from '@/features/offers/choice-grid';
import { CABINS } from '@/features/policy/policy-options';
import { useTranslation } from '@/locales/use-translation';

export function CabinChoice(props: { value: Cabin; onChange(cabin: Cabin): void }): ReactNode {
  const { t } = useTranslation();
  const options = CABINS.map((cabin) => ({ value: cabin, label: t(`travel.cabins.${cabin}`) }));
  return <ChoiceGrid label={t('flights.cabin')} options={options} columnCount={2} {...props} />;
}
