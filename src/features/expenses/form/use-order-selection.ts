import { useState } from 'react';

import type { ClaimDetail, OrderView } from '@/api/schema';

import { useClaimableOrders } from '../queries';

export interface OrderSelection {
  query: ReturnType<typeof useClaimableOrders>;
  orders: OrderView[];
  selectedOrders: OrderView[];
  hasChanges: boolean;
  toggleOrder(orderId: string): void;
}

/**
 * Lists the orders of `claim`, then the unclaimed orders of `tripId`. The unclaimed orders start selected in a
 * new claim, and in a saved claim for a newly chosen trip.
 */
export function useOrderSelection(claim: ClaimDetail | undefined, tripId: string | null): OrderSelection {
  const query = useClaimableOrders(tripId);
  const [savedClaim] = useState(claim);
  const [selectionOverrides, setSelectionOverrides] = useState<Record<string, boolean>>({});
  const savedOrders = savedClaim?.orders.map(({ order }) => order) ?? [];
  const savedIds = new Set(savedOrders.map(({ id }) => id));
  const selectsUnclaimed = !savedClaim || (tripId !== null && tripId !== savedClaim.trip?.id);

  const isSelectedByDefault = (orderId: string): boolean => selectsUnclaimed || savedIds.has(orderId);
  const isSelected = (orderId: string): boolean =>
    selectionOverrides[orderId] ?? isSelectedByDefault(orderId);
  const orders = [...savedOrders, ...(query.data?.items.filter(({ id }) => !savedIds.has(id)) ?? [])];
  return {
    query,
    orders,
    selectedOrders: orders.filter(({ id }) => isSelected(id)),
    hasChanges: orders.some(({ id }) => isSelected(id) !== isSelectedByDefault(id)),
    toggleOrder: (orderId) =>
      setSelectionOverrides({ ...selectionOverrides, [orderId]: !isSelected(orderId) }),
  };
}
