import { useState } from 'react';

import type { ClaimDetail, OrderView, PerDiemDay } from '@/api/schema';

import { useClaimableOrders, usePerDiemDays } from '../queries';
import { listPerDiemDates } from './form-values';

export interface Selection<Line> {
  lines: Line[];
  selectedLines: Line[];
  hasChanges: boolean;
  setSelected(lines: Line[], isSelected: boolean): void;
}

function useSelection<Line>(
  lines: Line[],
  getKey: (line: Line) => string,
  isSelectedByDefault: (line: Line) => boolean,
): Selection<Line> {
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const isSelected = (line: Line): boolean => overrides[getKey(line)] ?? isSelectedByDefault(line);
  return {
    lines,
    selectedLines: lines.filter(isSelected),
    hasChanges: lines.some((line) => isSelected(line) !== isSelectedByDefault(line)),
    setSelected: (changedLines, value) =>
      setOverrides({
        ...overrides,
        ...Object.fromEntries(changedLines.map((line) => [getKey(line), value])),
      }),
  };
}

/** Whether `tripId` was chosen in this form, in which case all that the trip offers starts selected. */
function isNewTrip(claim: ClaimDetail | undefined, tripId: string | null): boolean {
  return tripId !== null && tripId !== claim?.trip?.id;
}

export type OrderSelection = Selection<OrderView> & { query: ReturnType<typeof useClaimableOrders> };

/** Lists the orders of `claim` that are not another trip's, then the unclaimed orders of `tripId`. */
export function useOrderSelection(claim: ClaimDetail | undefined, tripId: string | null): OrderSelection {
  const query = useClaimableOrders(tripId);
  const savedOrders = (claim?.orders ?? [])
    .map(({ order }) => order)
    .filter((order) => !tripId || !order.trip_id || order.trip_id === tripId);
  const savedIds = new Set(savedOrders.map(({ id }) => id));
  const selection = useSelection(
    [...savedOrders, ...(query.data?.items.filter(({ id }) => !savedIds.has(id)) ?? [])],
    (order) => order.id,
    (order) => savedIds.has(order.id) || isNewTrip(claim, tripId),
  );
  return { ...selection, query };
}

export type PerDiemSelection = Selection<PerDiemDay> & { query: ReturnType<typeof usePerDiemDays> };

export function usePerDiemSelection(claim: ClaimDetail | undefined, tripId: string | null): PerDiemSelection {
  const query = usePerDiemDays(tripId, claim?.id);
  const savedDates = claim ? listPerDiemDates(claim) : [];
  const selection = useSelection(
    query.data?.filter((day) => day.amount_fen > 0 && !day.claim_reference) ?? [],
    (day) => day.expense_date,
    (day) => savedDates.includes(day.expense_date) || isNewTrip(claim, tripId),
  );
  return { ...selection, query };
}
