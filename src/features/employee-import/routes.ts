import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    EmployeeImport: undefined;
  }
}

export const EMPLOYEE_IMPORT_ROUTES = {
  EmployeeImport: {
    permission: 'manage_company',
    load: () => require('./employee-import-screen').EmployeeImportScreen,
  },
} satisfies Partial<Routes>;
