import { type Route, useNavigationState, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import type { Person } from '@/api/schema';
import { useProfile } from '@/features/auth/profile-context';
import { readCachedOrder } from '@/features/orders/queries';
import type { MainParamList } from '@/navigation/routes';

const ORIGIN_NAMES = ['BookForEmployee', 'OrderDetail', 'OrderConfirmation', 'TripDetail'] as const;

type OriginName = (typeof ORIGIN_NAMES)[number];
type OriginRoute = { [Name in OriginName]: Route<Name> & { params: MainParamList[Name] } }[OriginName];

function isOriginRoute(route: { name: string }): route is OriginRoute {
  return ORIGIN_NAMES.some((name) => name === route.name);
}

/**
 * Returns the employee for whom an admin is booking, or undefined if users book for themselves. The nearest
 * route below this one that can start a booking decides: `BookForEmployee` names the employee, an order
 * implies its traveller, and a trip implies the user.
 */
export function useBookingEmployee(): Person | undefined {
  const profile = useProfile();
  const queryClient = useQueryClient();
  const { key } = useRoute();
  const origin = useNavigationState(({ routes }) => {
    const index = routes.findIndex((route) => route.key === key);
    const lowerRoutes: { name: string }[] = routes.slice(0, index);
    return lowerRoutes.filter(isOriginRoute).at(-1);
  });
  if (profile.role !== 'admin' || !origin || origin.name === 'TripDetail') return undefined;
  const traveller =
    origin.name === 'BookForEmployee'
      ? { id: origin.params.employeeId, name: origin.params.name }
      : readCachedOrder(queryClient, origin.params.orderId)?.traveller;
  return traveller?.id === profile.id ? undefined : traveller;
}
