import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    CompanySettings: undefined;
  }
}

export const COMPANY_ROUTES = {
  CompanySettings: {
    permission: 'manage_company',
    load: () => require('./company-settings-screen').CompanySettingsScreen,
  },
} satisfies Partial<Routes>;
