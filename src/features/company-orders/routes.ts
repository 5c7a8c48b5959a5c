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
  BookForEmployee: { load: () => require('./book-for-employee-screen').BookForEmployeeScreen },
  CompanyOrders: {
    permission: 'manage_orders',
    load: () => require('./company-orders-screen').CompanyOrdersScreen,
  },
  OrphanedOrders: {
    permission: 'manage_orders',
    load: () => require('./orphaned-orders-screen').OrphanedOrdersScreen,
  },
} satisfies Partial<Routes>;
