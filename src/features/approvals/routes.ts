import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    ApprovalDetail: { approvalId: string };
    Approvals: undefined;
  }
}

export const APPROVALS_ROUTES = {
  ApprovalDetail: {
    path: 'approvals/:approvalId',
    load: () => require('./approval-detail-screen').ApprovalDetailScreen,
  },
  Approvals: { load: () => require('./approvals-screen').ApprovalsScreen },
} satisfies Partial<Routes>;
