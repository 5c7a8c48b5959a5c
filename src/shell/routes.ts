import { ACCOUNTING_ROUTES } from '@/features/accounting/routes';
import { ADMIN_ROUTES } from '@/features/admin/routes';
import { AGREEMENTS_ROUTES } from '@/features/agreements/routes';
import { APPROVALS_ROUTES } from '@/features/approvals/routes';
import { AUDIT_ROUTES } from '@/features/audit/routes';
import { BILLING_ROUTES } from '@/features/billing/routes';
import { CHECKOUT_ROUTES } from '@/features/checkout/routes';
import { COMPANY_ROUTES } from '@/features/company/routes';
import { COMPANY_ORDERS_ROUTES } from '@/features/company-orders/routes';
import { COST_CENTRES_ROUTES } from '@/features/cost-centres/routes';
import { EMPLOYEE_IMPORT_ROUTES } from '@/features/employee-import/routes';
import { EMPLOYEES_ROUTES } from '@/features/employees/routes';
import { EXPENSES_ROUTES } from '@/features/expenses/routes';
import { FLIGHTS_ROUTES } from '@/features/flights/routes';
import { HOTELS_ROUTES } from '@/features/hotels/routes';
import { INTEGRATIONS_ROUTES } from '@/features/integrations/routes';
import { MEALS_ROUTES } from '@/features/meals/routes';
import { NOTIFICATIONS_ROUTES } from '@/features/notifications/routes';
import { ORDER_DETAIL_ROUTES } from '@/features/order-detail/routes';
import { POINTS_ROUTES } from '@/features/points/routes';
import { POLICY_ROUTES } from '@/features/policy/routes';
import { PROFILE_ROUTES } from '@/features/profile/routes';
import { REPORTS_ROUTES } from '@/features/reports/routes';
import { RIDES_ROUTES } from '@/features/rides/routes';
import { SUPPORT_ROUTES } from '@/features/support/routes';
import { TRAINS_ROUTES } from '@/features/trains/routes';
import { TRAVELLERS_ROUTES } from '@/features/travellers/routes';
import { TRIPS_ROUTES } from '@/features/trips/routes';
import type { Routes } from '@/navigation/routes';

export const ROUTES: Routes = {
  ...ACCOUNTING_ROUTES,
  ...ADMIN_ROUTES,
  ...AGREEMENTS_ROUTES,
  ...APPROVALS_ROUTES,
  ...AUDIT_ROUTES,
  ...BILLING_ROUTES,
  ...CHECKOUT_ROUTES,
  ...COMPANY_ROUTES,
  ...COMPANY_ORDERS_ROUTES,
  ...COST_CENTRES_ROUTES,
  ...EMPLOYEE_IMPORT_ROUTES,
  ...EMPLOYEES_ROUTES,
  ...EXPENSES_ROUTES,
  ...FLIGHTS_ROUTES,
  ...HOTELS_ROUTES,
  ...INTEGRATIONS_ROUTES,
  ...MEALS_ROUTES,
  ...NOTIFICATIONS_ROUTES,
  ...ORDER_DETAIL_ROUTES,
  ...POINTS_ROUTES,
  ...POLICY_ROUTES,
  ...PROFILE_ROUTES,
  ...REPORTS_ROUTES,
  ...RIDES_ROUTES,
  ...SUPPORT_ROUTES,
  ...TRAINS_ROUTES,
  ...TRAVELLERS_ROUTES,
  ...TRIPS_ROUTES,
};
