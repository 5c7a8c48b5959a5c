import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    EmployeeEditor: { employeeId: string };
    Employees: undefined;
    NewEmployee: undefined;
  }
}

export const EMPLOYEES_ROUTES = {
  EmployeeEditor: { roles: ['admin'], load: () => require('./employee-editor-screen').EmployeeEditorScreen },
  Employees: {
    roles: ['admin'],
    path: 'admin/employees',
    load: () => require('./employees-screen').EmployeesScreen,
  },
  NewEmployee: { roles: ['admin'], load: () => require('./employee-editor-screen').NewEmployeeScreen },
} satisfies Partial<Routes>;
