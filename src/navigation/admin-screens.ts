import { AdminConsoleScreen } from '@/features/admin/admin-console-screen';
import { AgreementEditorScreen } from '@/features/admin/agreement-editor-screen';
import { AgreementsScreen } from '@/features/admin/agreements-screen';
import { CompanySettingsScreen } from '@/features/admin/company-settings-screen';
import { CostCentresScreen } from '@/features/admin/cost-centres-screen';
import { EmployeeEditorScreen } from '@/features/admin/employee-editor-screen';
import { EmployeesScreen } from '@/features/admin/employees-screen';
import { PolicyEditorScreen } from '@/features/admin/policy-editor-screen';
import { BillDetailScreen } from '@/features/billing/bill-detail-screen';
import { BillsScreen } from '@/features/billing/bills-screen';
import { TicketBatchDetailScreen } from '@/features/billing/ticket-batch-detail-screen';
import { PayoutsScreen } from '@/features/expenses/payouts-screen';

import type { AdminParamList, ScreenMap } from './routes';

export const ADMIN_SCREENS: ScreenMap<AdminParamList> = {
  AdminConsole: AdminConsoleScreen,
  AgreementEditor: AgreementEditorScreen,
  Agreements: AgreementsScreen,
  BillDetail: BillDetailScreen,
  Bills: BillsScreen,
  CompanySettings: CompanySettingsScreen,
  CostCentres: CostCentresScreen,
  EmployeeEditor: EmployeeEditorScreen,
  Employees: EmployeesScreen,
  Payouts: PayoutsScreen,
  PolicyEditor: PolicyEditorScreen,
  TicketBatchDetail: TicketBatchDetailScreen,
};
