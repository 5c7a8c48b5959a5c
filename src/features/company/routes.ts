import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    CompanySettings: undefined;
  }
}

export const COMPANY_ROUTES = {
  CompanySettings: {
    roles: ['admin'],
    load: () => require('./company-settings-screen').CompanySettingsScreen,
  },
} satisfies Partial<Routes>;
