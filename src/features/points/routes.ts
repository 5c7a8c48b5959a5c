import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Points: undefined;
  }
}

export const POINTS_ROUTES = {
  Points: { load: () => require('./points-screen').PointsScreen },
} satisfies Partial<Routes>;
