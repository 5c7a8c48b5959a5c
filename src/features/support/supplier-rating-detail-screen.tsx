import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { RatingDetail } from '@/api/schema';
import { Card } from '@/components/card';
import { PagedList } from '@/components/card-list';
import { Chip, ChipBar } from '@/components/chip';
import { Header } from '@/components/header';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useRatings, useSupplierRatings } from './ratings/queries';
import { Stars } from './ratings/stars';
import { SupplierCard } from './ratings/summary-cards';

function RatingListItem({ rating }: { rating: RatingDetail }): ReactNode {
  const { localize, formatInstant } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-2" onPress={() => navigation.navigate('OrderDetail', { orderId: rating.order.id })}>
      <View className="flex-row items-center justify-between gap-3">
        <Stars score={rating.score} />
        <Text className="text-caption text-muted">{formatInstant(rating.rated_at)}</Text>
      </View>
      {rating.comment ? <Text className="text-row">{rating.comment}</Text> : null}
      <View className="flex-row items-center gap-2">
        <Text className="flex-1 text-caption text-muted">
          {rating.traveller.name} · {localize(rating.order.title)}
        </Text>
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
}

export function SupplierRatingDetailScreen({ route }: ScreenProps<'SupplierRatingDetail'>): ReactNode {
  const { t } = useTranslation();
  const { supplierId, travelType } = route.params;
  const [requiresComment, setRequiresComment] = useState(false);
  const query = useRatings(supplierId, travelType, requiresComment);
  const summary = useSupplierRatings().data?.find(
    (item) => item.supplier_id === supplierId && item.travel_type === travelType,
  );
  return (
    <Screen header={<Header title={t('admin.ratings.title')} subtitle={t(`travel.types.${travelType}`)} />}>
      <ChipBar>
        <Chip
          label={t('common.all')}
          isSelected={!requiresComment}
          onPress={() => setRequiresComment(false)}
        />
        <Chip
          label={t('support.ratings.withComments')}
          isSelected={requiresComment}
          onPress={() => setRequiresComment(true)}
        />
      </ChipBar>
      <PagedList
        query={query}
        header={summary && <SupplierCard summary={summary} />}
        empty={<EmptyState icon="rate-review" title={t('support.ratings.noComments')} />}
        renderItem={(rating) => <RatingListItem rating={rating} />}
      />
    </Screen>
  );
}
