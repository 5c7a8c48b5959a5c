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
    roles: ['admin'],
    path: 'admin/integrations/:system',
    load: () => require('./integration-detail-screen').IntegrationDetailScreen,
  },
  IntegrationEditor: {
    roles: ['admin'],
    load: () => require('./integration-editor-screen').IntegrationEditorScreen,
  },
  Integrations: {
    roles: ['admin'],
    path: 'admin/integrations',
    load: () => require('./integrations-screen').IntegrationsScreen,
  },
} satisfies Partial<Routes>;
