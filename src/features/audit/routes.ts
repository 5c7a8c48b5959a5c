import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    AuditLog: undefined;
  }
}

export const AUDIT_ROUTES = {
  AuditLog: { permission: 'manage_company', load: () => require('./audit-log-screen').AuditLogScreen },
} satisfies Partial<Routes>;
