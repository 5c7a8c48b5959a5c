import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SupplierOffer, Verdict } from '@/api/schema';
import { DetailsCard } from '@/features/offers/details-card';
import { Inclusions } from '@/features/offers/inclusions';
import { RateTags } from '@/features/offers/rate-tags';
import { PointsTag, PolicyTag, ViolationList } from '@/features/policy/policy-tags';

interface OfferSummaryProps {
  offer: SupplierOffer;
  verdict: Verdict;
  trailing?: ReactNode;
}

/** An offer with its tags, inclusions and policy violations. */
export function OfferSummary({ offer, verdict, trailing }: OfferSummaryProps): ReactNode {
  return (
    <>
      <DetailsCard details={offer.details} trailing={trailing}>
        <Inclusions offer={offer} />
        <View className="flex-row flex-wrap gap-1.5">
          <PolicyTag verdict={verdict} />
          <RateTags offer={offer} />
          <PointsTag verdict={verdict} />
        </View>
      </DetailsCard>
      <ViolationList violations={verdict.violations} />
    </>
  );
}
