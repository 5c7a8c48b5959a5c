import type { ReactNode } from 'react';

import type { ClaimDetail } from '@/api/schema';
import { Banner } from '@/components/banner';
import { ApprovalBanner, DraftBanner } from '@/features/requests/approval-banner';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

export function ClaimStatusBanner({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  if (claim.status === 'draft') return <DraftBanner approval={claim.approval} />;
  return (
    <>
      {claim.approval && <ApprovalBanner approval={claim.approval} />}
      {claim.status === 'approved' && !claim.can_record_payment && (
        <Banner
          tone="primary"
          icon="payments"
          message={t('expenses.detail.awaitingPaymentHint', { amount: formatMoney(claim.reimbursable_fen) })}
        />
      )}
      {claim.status === 'paid' && claim.reimbursable_fen === 0 && (
        <Banner
          tone="muted"
          title={t('expenses.detail.nothingToPay')}
          message={t('expenses.detail.nothingToPayHint')}
        />
      )}
    </>
  );
}
