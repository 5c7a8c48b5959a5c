import type { InboxReceipt, PayoutStatus } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    ClaimDetail: { claimId: string };
    ClaimForm: { claimId?: string; tripId?: string; receipts?: InboxReceipt[] } | undefined;
    ReceiptInbox: undefined;
    ExpenseCategories: undefined;
    ExchangeRates: undefined;
    BankAccount: undefined;
    PaymentBatch: { batchId: string };
    Payouts: { tab?: PayoutStatus | 'batches' } | undefined;
  }
}

export const EXPENSES_ROUTES = {
  ClaimDetail: {
    path: 'expenses/:claimId',
    load: () => require('./detail/claim-detail-screen').ClaimDetailScreen,
  },
  ReceiptInbox: { path: 'receipts', load: () => require('./inbox/receipt-inbox-screen').ReceiptInboxScreen },
  ExpenseCategories: {
    permission: 'manage_finance',
    load: () => require('./settings/categories-screen').ExpenseCategoriesScreen,
  },
  ExchangeRates: {
    permission: 'manage_finance',
    load: () => require('./settings/exchange-rates-screen').ExchangeRatesScreen,
  },
  ClaimForm: { load: () => require('./form/claim-form-screen').ClaimFormScreen },
  BankAccount: {
    path: 'bank-account',
    load: () => require('./bank-account/bank-account-screen').BankAccountScreen,
  },
  PaymentBatch: {
    permission: 'manage_finance',
    path: 'admin/payment-batches/:batchId',
    load: () => require('./payouts/payment-batch-screen').PaymentBatchScreen,
  },
  Payouts: {
    permission: 'manage_finance',
    path: 'admin/payouts',
    load: () => require('./payouts/payouts-screen').PayoutsScreen,
  },
} satisfies Partial<Routes>;
