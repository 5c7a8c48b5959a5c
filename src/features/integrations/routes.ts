import type { IntegrationSystem } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    IntegrationDetail: { system: IntegrationSystem };
    IntegrationEditor: { system: IntegrationSystem };
    Integrations: undefined;
  }
}

export const INTEGRATIONS_ROUTES = {
  IntegrationDetail: {
    permission: 'manage_company',
    path: 'admin/integrations/:system',
    load: () => require('./integration-detail-screen').IntegrationDetailScreen,
  },
  IntegrationEditor: {
    permission: 'manage_company',
    load: () => require('./integration-editor-screen').IntegrationEditorScreen,
  },
  Integrations: {
    permission: 'manage_company',
    path: 'admin/integrations',
    load: () => require('./integrations-screen').IntegrationsScreen,
  },
} satisfies Partial<Routes>;
