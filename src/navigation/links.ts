import { getStateFromPath, type LinkingOptions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { MainParamList } from './routes';

const LINK_CONFIG: LinkingOptions<MainParamList>['config'] = {
  screens: {
    OrderDetail: 'orders/:orderId',
    TripDetail: 'trips/:tripId',
    ApprovalDetail: 'approvals/:approvalId',
    ClaimDetail: 'expenses/:claimId',
    TicketThread: 'tickets/:ticketId',
    BillDetail: 'admin/bills/:month',
    TicketBatchDetail: 'admin/ticket-batches/:batchId',
    CostCentres: 'admin/cost-centres',
    Employees: 'admin/employees',
    Integrations: 'admin/integrations',
    IntegrationDetail: 'admin/integrations/:system',
  },
};

const useLinkStore = create<{ pendingPath: string | null }>(() => ({ pendingPath: null }));

/** Opens the screen of a deep link or notification. While the user is signed out, the link waits. */
export function openLink(path: string): void {
  useLinkStore.setState({ pendingPath: path });
}

/**
 * Call from the component that renders the main stack. A navigator publishes its initial state in its mount
 * effect, which would overwrite an action that one of its screens dispatched on mount.
 */
export function usePendingLink(): void {
  const navigation = useNavigation();
  const pendingPath = useLinkStore((state) => state.pendingPath);
  useEffect(() => {
    if (pendingPath === null) return;
    useLinkStore.setState({ pendingPath: null });
    const route = getStateFromPath(pendingPath, LINK_CONFIG)?.routes[0];
    if (route && navigation.getState()?.routeNames.some((name) => name === route.name)) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  }, [navigation, pendingPath]);
}
