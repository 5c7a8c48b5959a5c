import type { operations, ReportDefinition, SavedReportView } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

export type ReportRowQuery = NonNullable<operations['export_report_orders']['parameters']['query']>;

declare module '@/navigation/routes' {
  interface RouteParams {
    /** Saving under the name of `view` replaces it. */
    CustomReport: { definition: ReportDefinition; view?: SavedReportView };
    ReportOrders: { title: string; query: ReportRowQuery };
    Reports: undefined;
    SavedReports: undefined;
  }
}

export const REPORTS_ROUTES = {
  CustomReport: { load: () => require('./custom-report-screen').CustomReportScreen },
  ReportOrders: { load: () => require('./report-orders-screen').ReportOrdersScreen },
  Reports: { load: () => require('./reports-screen').ReportsScreen },
  SavedReports: { load: () => require('./saved-reports-screen').SavedReportsScreen },
} satisfies Partial<Routes>;
