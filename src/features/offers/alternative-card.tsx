import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Alternative } from '@/api/schema';
import { Card } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { PointsTag } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { summarizeDetails } from './describe-details';

interface AlternativeCardProps extends PropsWithChildren {
  title: string;
  alternative: Alternative;
}

/** An in-policy offer with its saving and points. `children` follow them. */
export function AlternativeCard({ title, alternative, children }: AlternativeCardProps): ReactNode {
  const translator = useTranslation();
  const { offer, verdict } = alternative;
  const summary = summarizeDetails(translator, offer.details);
  const saving = translator.t('alternatives.saving', { amount: formatMoney(alternative.saving_fen) });
  return (
    <Card className="border-success">
      <View className="gap-1">
        <Text role="heading" className="font-bold text-caption text-success">
          {title}
        </Text>
        <View className="flex-row items-start gap-3">
          <Text className="flex-1 font-bold text-button">{summary.title}</Text>
          <Text isTabular className="font-bold text-header text-primary">
            {formatMoney(offer.price_fen)}
          </Text>
        </View>
        <Text className="text-caption text-muted">{summary.subtitle}</Text>
      </View>
      <FactRow facts={summary.facts} />
      <View className="flex-row flex-wrap gap-2">
        <Pill tone="success" icon="savings" label={saving} />
        <PointsTag verdict={verdict} />
      </View>
      {children}
    </Card>
  );
}
