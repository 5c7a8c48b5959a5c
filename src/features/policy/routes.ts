import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    PolicyEditor: undefined;
    TravelPolicy: undefined;
  }
}

export const POLICY_ROUTES = {
  PolicyEditor: {
    permission: 'manage_company',
    load: () => require('./policy-editor-screen').PolicyEditorScreen,
  },
  TravelPolicy: { load: () => require('./travel-policy-screen').TravelPolicyScreen },
} satisfies Partial<Routes>;
