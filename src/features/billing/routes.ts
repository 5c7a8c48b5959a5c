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
    permission: 'manage_finance',
    path: 'admin/bills/:month',
    load: () => require('./bill-detail-screen').BillDetailScreen,
  },
  BillLines: { permission: 'manage_finance', load: () => require('./bill-lines-screen').BillLinesScreen },
  BillingSettings: {
    permission: 'manage_finance',
    load: () => require('./billing-settings-screen').BillingSettingsScreen,
  },
  Bills: { permission: 'manage_finance', load: () => require('./bills-screen').BillsScreen },
  TicketBatchDetail: {
    permission: 'manage_finance',
    path: 'admin/ticket-batches/:batchId',
    load: () => require('./ticket-batch-detail-screen').TicketBatchDetailScreen,
  },
  TicketBatches: {
    permission: 'manage_finance',
    load: () => require('./ticket-batches-screen').TicketBatchesScreen,
  },
} satisfies Partial<Routes>;
