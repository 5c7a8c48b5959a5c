import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    AdminConsole: undefined;
    TravellerLocator: undefined;
  }
}

export const ADMIN_ROUTES = {
  AdminConsole: {
    permission: 'manage_finance',
    load: () => require('./admin-console-screen').AdminConsoleScreen,
  },
  TravellerLocator: {
    permission: 'manage_company',
    load: () => require('./locator/locator-screen').LocatorScreen,
  },
} satisfies Partial<Routes>;
