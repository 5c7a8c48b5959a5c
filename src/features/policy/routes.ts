import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    GradePolicyEditor: { policyId: string };
    PolicyEditor: undefined;
    TravelPolicy: undefined;
  }
}

export const POLICY_ROUTES = {
  GradePolicyEditor: {
    permission: 'manage_company',
    load: () => require('./grade-policy-editor-screen').GradePolicyEditorScreen,
  },
  PolicyEditor: {
    permission: 'manage_company',
    load: () => require('./policy-editor-screen').PolicyEditorScreen,
  },
  TravelPolicy: { load: () => require('./travel-policy-screen').TravelPolicyScreen },
} satisfies Partial<Routes>;
