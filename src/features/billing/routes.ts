import type { LocalizedText, operations } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

export type BillLineFilter = NonNullable<operations['list_bill_lines']['parameters']['query']>;

declare module '@/navigation/routes' {
  interface RouteParams {
    BillDetail: { month: string };
    BillLines: { month: string; filter?: BillLineFilter; filterName?: LocalizedText };
    BillingSettings: undefined;
    Bills: undefined;
    TicketBatchDetail: { batchId: string };
    TicketBatches: undefined;
  }
}

export const BILLING_ROUTES = {
  BillDetail: {
    roles: ['admin'],
    path: 'admin/bills/:month',
    load: () => require('./bill-detail-screen').BillDetailScreen,
  },
  BillLines: { roles: ['admin'], load: () => require('./bill-lines-screen').BillLinesScreen },
  BillingSettings: {
    roles: ['admin'],
    load: () => require('./billing-settings-screen').BillingSettingsScreen,
  },
  Bills: { roles: ['admin'], load: () => require('./bills-screen').BillsScreen },
  TicketBatchDetail: {
    roles: ['admin'],
    path: 'admin/ticket-batches/:batchId',
    load: () => require('./ticket-batch-detail-screen').TicketBatchDetailScreen,
  },
  TicketBatches: { roles: ['admin'], load: () => require('./ticket-batches-screen').TicketBatchesScreen },
} satisfies Partial<Routes>;
