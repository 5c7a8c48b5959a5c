import type { ReactNode } from 'react';

import type { Alternative } from '@/api/schema';
import { SwitchRow } from '@/components/form/switch-row';
import { summarizeDetails } from '@/features/offers/describe-details';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

interface SuggestionSwitchProps {
  alternative: Alternative;
  value: boolean;
  isDisabled: boolean;
  onChange(value: boolean): void;
}

/** Whether a rejection carries `alternative`. */
export function SuggestionSwitch({ alternative, ...switchProps }: SuggestionSwitchProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { title, subtitle } = summarizeDetails(translator, alternative.offer.details);
  return (
    <SwitchRow
      {...switchProps}
      label={t('alternatives.suggest', { price: formatMoney(alternative.offer.price_fen) })}
      description={t('alternatives.suggestHint', {
        option: `${title} · ${subtitle}`,
        amount: formatMoney(alternative.saving_fen),
      })}
    />
  );
}
