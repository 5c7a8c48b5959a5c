import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ExcessOption } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { OptionRow } from '@/components/option-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { OfferOf } from '@/features/offers/queries';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

interface ExcessSheetProps {
  view: OfferOf<'meal'>;
  option: ExcessOption;
  onContinue(paysExcess: boolean): void;
  onClose(): void;
}

/** Asks who pays the part of a meal that is over the cap. */
export function ExcessSheet({ view, option, onContinue, onClose }: ExcessSheetProps): ReactNode {
  const { t, localize } = useTranslation();
  const isOnline = useIsOnline();
  const [paysExcess, setPaysExcess] = useState(true);
  const { restaurant, diner_count } = view.offer.details;
  const total = formatMoney(view.offer.price_fen);
  const travellerPaid = formatMoney(option.traveller_paid_fen);
  const isPartyTooLarge = view.verdict.violations.some(({ kind }) => kind === 'diner_count');
  const approvalHint = isPartyTooLarge ? 'meals.excess.partyApproval' : 'meals.excess.budgetApproval';
  const excessHintLines = [
    t('meals.excess.payAtTableHint', { companyPaid: formatMoney(option.company_paid_fen), travellerPaid }),
    t(option.in_policy ? 'meals.excess.noApproval' : approvalHint),
  ];
  const footer = (
    <Button title={t('common.continue')} isDisabled={!isOnline} onPress={() => onContinue(paysExcess)} />
  );
  return (
    <Sheet title={t('meals.excess.title')} footer={footer} onClose={onClose}>
      <Text>
        {t('meals.excess.summary', {
          name: localize(restaurant.name),
          total,
          diners: t('travel.diners', { count: diner_count }),
          excess: travellerPaid,
        })}
      </Text>
      <View role="radiogroup">
        <OptionRow
          label={t('meals.excess.payAtTable')}
          description={excessHintLines.join('\n')}
          isSelected={paysExcess}
          onPress={() => setPaysExcess(true)}
        />
        <OptionRow
          label={t('meals.excess.askApproval')}
          description={t('meals.excess.askApprovalHint', { total })}
          isSelected={!paysExcess}
          onPress={() => setPaysExcess(false)}
        />
      </View>
      {!isOnline && <Banner tone="warning" icon="cloud-off" message={t('common.offline.booking')} />}
    </Sheet>
  );
}
