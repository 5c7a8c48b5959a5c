import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    DepartmentEditor: { departmentId: string } | undefined;
    Departments: undefined;
    Grades: undefined;
    LegalEntities: undefined;
    EmployeeEditor: { employeeId: string };
    Employees: undefined;
    NewEmployee: undefined;
  }
}

export const EMPLOYEES_ROUTES = {
  DepartmentEditor: {
    permission: 'manage_company',
    load: () => require('./organisation/department-editor-screen').DepartmentEditorScreen,
  },
  Departments: {
    permission: 'manage_company',
    load: () => require('./organisation/departments-screen').DepartmentsScreen,
  },
  Grades: { permission: 'manage_company', load: () => require('./organisation/grades-screen').GradesScreen },
  LegalEntities: {
    permission: 'manage_company',
    load: () => require('./organisation/legal-entities-screen').LegalEntitiesScreen,
  },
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
