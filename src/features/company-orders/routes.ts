import type { Person } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    BookForEmployee: { traveller: Person };
    CompanyOrders: undefined;
    OrphanedOrders: undefined;
  }
}

export const COMPANY_ORDERS_ROUTES = {
  BookForEmployee: {
    roles: ['admin'],
    load: () => require('./book-for-employee-screen').BookForEmployeeScreen,
  },
  CompanyOrders: { roles: ['admin'], load: () => require('./company-orders-screen').CompanyOrdersScreen },
  OrphanedOrders: { roles: ['admin'], load: () => require('./orphaned-orders-screen').OrphanedOrdersScreen },
} satisfies Partial<Routes>;
