import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    CostCentres: undefined;
  }
}

export const COST_CENTRES_ROUTES = {
  CostCentres: {
    permission: 'manage_company',
    path: 'admin/cost-centres',
    load: () => require('./cost-centres-screen').CostCentresScreen,
  },
} satisfies Partial<Routes>;
