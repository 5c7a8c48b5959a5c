import { AdminConsoleScreen } from '@/features/admin/admin-console-screen';
import { AgreementEditorScreen } from '@/features/admin/agreement-editor-screen';
import { AgreementsScreen } from '@/features/admin/agreements-screen';
import { CompanySettingsScreen } from '@/features/admin/company-settings-screen';
import { CostCentresScreen } from '@/features/admin/cost-centres-screen';
import { EmployeeEditorScreen } from '@/features/admin/employee-editor-screen';
import { EmployeeImportScreen } from '@/features/admin/employee-import-screen';
import { EmployeesScreen } from '@/features/admin/employees-screen';
import { NewEmployeeScreen } from '@/features/admin/new-employee-screen';
import { PolicyEditorScreen } from '@/features/admin/policy-editor-screen';
import { AuditLogScreen } from '@/features/audit/audit-log-screen';
import { BillDetailScreen } from '@/features/billing/bill-detail-screen';
import { BillLinesScreen } from '@/features/billing/bill-lines-screen';
import { BillingSettingsScreen } from '@/features/billing/billing-settings-screen';
import { BillsScreen } from '@/features/billing/bills-screen';
import { TicketBatchDetailScreen } from '@/features/billing/ticket-batch-detail-screen';
import { TicketBatchesScreen } from '@/features/billing/ticket-batches-screen';
import { BookForEmployeeScreen } from '@/features/company-orders/book-for-employee-screen';
import { CompanyOrdersScreen } from '@/features/company-orders/company-orders-screen';
import { PayoutsScreen } from '@/features/expenses/payouts-screen';
import { IntegrationDetailScreen } from '@/features/integrations/integration-detail-screen';
import { IntegrationEditorScreen } from '@/features/integrations/integration-editor-screen';
import { IntegrationsScreen } from '@/features/integrations/integrations-screen';
import { OrphanedOrdersScreen } from '@/features/orphaned-orders/orphaned-orders-screen';
import { SupplierRatingDetailScreen } from '@/features/support/supplier-rating-detail-screen';
import { SupplierRatingsScreen } from '@/features/support/supplier-ratings-screen';
import { SupportSettingsScreen } from '@/features/support/support-settings-screen';

import type { AdminParamList, ScreenMap } from './routes';

export const ADMIN_SCREENS: ScreenMap<AdminParamList> = {
  AdminConsole: AdminConsoleScreen,
  AgreementEditor: AgreementEditorScreen,
  Agreements: AgreementsScreen,
  AuditLog: AuditLogScreen,
  BillDetail: BillDetailScreen,
  BillingSettings: BillingSettingsScreen,
  BillLines: BillLinesScreen,
  Bills: BillsScreen,
  BookForEmployee: BookForEmployeeScreen,
  CompanyOrders: CompanyOrdersScreen,
  CompanySettings: CompanySettingsScreen,
  CostCentres: CostCentresScreen,
  EmployeeEditor: EmployeeEditorScreen,
  EmployeeImport: EmployeeImportScreen,
  Employees: EmployeesScreen,
  IntegrationDetail: IntegrationDetailScreen,
  IntegrationEditor: IntegrationEditorScreen,
  Integrations: IntegrationsScreen,
  NewEmployee: NewEmployeeScreen,
  OrphanedOrders: OrphanedOrdersScreen,
  Payouts: PayoutsScreen,
  PolicyEditor: PolicyEditorScreen,
  SupplierRatingDetail: SupplierRatingDetailScreen,
  SupplierRatings: SupplierRatingsScreen,
  SupportSettings: SupportSettingsScreen,
  TicketBatchDetail: TicketBatchDetailScreen,
  TicketBatches: TicketBatchesScreen,
};
