import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    AccountMapping: undefined;
    MonthEnd: undefined;
  }
}

export const ACCOUNTING_ROUTES = {
  AccountMapping: {
    permission: 'manage_finance',
    load: () => require('./account-mapping-screen').AccountMappingScreen,
  },
  MonthEnd: {
    permission: 'manage_finance',
    path: 'admin/month-end',
    load: () => require('./month-end-screen').MonthEndScreen,
  },
} satisfies Partial<Routes>;
