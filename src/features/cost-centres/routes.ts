import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    CostCentres: undefined;
  }
}

export const COST_CENTRES_ROUTES = {
  CostCentres: {
    roles: ['admin'],
    path: 'admin/cost-centres',
    load: () => require('./cost-centres-screen').CostCentresScreen,
  },
} satisfies Partial<Routes>;
