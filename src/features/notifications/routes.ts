import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Notifications: undefined;
  }
}

export const NOTIFICATIONS_ROUTES = {
  Notifications: { load: () => require('./notifications-screen').NotificationsScreen },
} satisfies Partial<Routes>;
