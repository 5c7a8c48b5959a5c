import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RatingSummary, SupplierRatingSummary } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { Icon, type IconName, IconSquare } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useFontScale } from '@/components/text-scale';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { useTranslation } from '@/locales/use-translation';

import { useTicketRatingSummary } from './queries';

const SCORE_LABEL_WIDTH = 48;

function ScoreDistribution({ summary }: { summary: RatingSummary }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const fontScale = useFontScale();
  const rows = summary.score_counts.map((count, index) => ({ count, score: index + 1 })).reverse();
  return (
    <View className="gap-1.5">
      {rows.map(({ score, count }) => (
        <View key={score} accessible className="flex-row items-center gap-2">
          <Text className="text-caption text-muted" style={{ minWidth: SCORE_LABEL_WIDTH * fontScale }}>
            {t('support.rating.stars', { count: score })}
          </Text>
          <ProgressBar fraction={count / summary.rating_count} tone="accent" className="flex-1" />
          <Text isTabular className="min-w-7 text-right text-caption text-muted">
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface SummaryCardProps {
  icon: IconName;
  title: string;
  summary: RatingSummary;
  onPress?(): void;
}

/** With `onPress` it is a list item; without, it also shows the distribution of scores. */
function SummaryCard({ icon, title, summary, onPress }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const score = summary.average_score.toFixed(1);
  const captions = [
    t('support.ratings.ratingCount', { count: summary.rating_count }),
    summary.comment_count > 0 && t('support.ratings.commentCount', { count: summary.comment_count }),
  ];
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconSquare name={icon} size="card" />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="shrink grow gap-0.5">
            <Text className="font-bold text-button">{title}</Text>
            <Text className="text-caption text-muted">{captions.filter(Boolean).join(' · ')}</Text>
          </View>
          <View className="flex-row items-center gap-1">
            <Icon name="star" color="accent-text" />
            <Text
              isTabular
              aria-label={t('support.ratings.average', { score })}
              className="font-bold text-figure text-primary"
            >
              {score}
            </Text>
          </View>
        </View>
        {onPress && <Icon name="chevron-right" />}
      </View>
      {!onPress && (
        <>
          <Divider className="-mx-4" />
          <ScoreDistribution summary={summary} />
        </>
      )}
    </Card>
  );
}

export function SupplierCard(props: { summary: SupplierRatingSummary; onPress?(): void }): ReactNode {
  const { travel_type, supplier_name } = props.summary;
  return (
    <SummaryCard
      icon={TRAVEL_ICONS[travel_type]}
      title={useTranslation().localize(supplier_name)}
      {...props}
    />
  );
}

/** For admins. Renders nothing until a ticket has been rated. */
export function TicketSatisfactionCard(): ReactNode {
  const { t } = useTranslation();
  const summary = useTicketRatingSummary().data;
  if (!summary?.rating_count) return null;
  return <SummaryCard icon="support-agent" title={t('support.ratings.tickets')} summary={summary} />;
}
