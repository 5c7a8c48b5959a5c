import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    AdminConsole: undefined;
  }
}

export const ADMIN_ROUTES = {
  AdminConsole: {
    permission: 'manage_finance',
    load: () => require('./admin-console-screen').AdminConsoleScreen,
  },
} satisfies Partial<Routes>;
