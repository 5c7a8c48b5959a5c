import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    ClaimDetail: { claimId: string };
    ClaimForm: { claimId?: string; tripId?: string } | undefined;
    Payouts: undefined;
  }
}

export const EXPENSES_ROUTES = {
  ClaimDetail: { path: 'expenses/:claimId', load: () => require('./claim-detail-screen').ClaimDetailScreen },
  ClaimForm: { load: () => require('./claim-form-screen').ClaimFormScreen },
  Payouts: { permission: 'manage_finance', load: () => require('./payouts-screen').PayoutsScreen },
} satisfies Partial<Routes>;
