import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    EmployeeEditor: { employeeId: string };
    Employees: undefined;
    NewEmployee: undefined;
  }
}

export const EMPLOYEES_ROUTES = {
  EmployeeEditor: {
    permission: 'manage_company',
    load: () => require('./employee-editor-screen').EmployeeEditorScreen,
  },
  Employees: {
    permission: 'manage_company',
    path: 'admin/employees',
    load: () => require('./employees-screen').EmployeesScreen,
  },
  NewEmployee: {
    permission: 'manage_company',
    load: () => require('./employee-editor-screen').NewEmployeeScreen,
  },
} satisfies Partial<Routes>;
