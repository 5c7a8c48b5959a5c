import type { ApprovalKind } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    ApprovalChainEditor: { kind: ApprovalKind };
    ApprovalChains: undefined;
    ApprovalDetail: { approvalId: string };
    Approvals: undefined;
    Delegation: undefined;
  }
}

export const APPROVALS_ROUTES = {
  ApprovalChainEditor: {
    permission: 'manage_company',
    load: () => require('./chains/chain-editor-screen').ChainEditorScreen,
  },
  ApprovalChains: {
    permission: 'manage_company',
    load: () => require('./chains/chains-screen').ChainsScreen,
  },
  ApprovalDetail: {
    path: 'approvals/:approvalId',
    load: () => require('./approval-detail-screen').ApprovalDetailScreen,
  },
  Approvals: { load: () => require('./approvals-screen').ApprovalsScreen },
  Delegation: {
    permission: 'decide_requests',
    load: () => require('./delegation/delegation-screen').DelegationScreen,
  },
} satisfies Partial<Routes>;
