import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    AgreementEditor: { agreementId?: string } | undefined;
    Agreements: undefined;
  }
}

export const AGREEMENTS_ROUTES = {
  AgreementEditor: {
    permission: 'manage_company',
    load: () => require('./agreement-editor-screen').AgreementEditorScreen,
  },
  Agreements: { permission: 'manage_company', load: () => require('./agreements-screen').AgreementsScreen },
} satisfies Partial<Routes>;
