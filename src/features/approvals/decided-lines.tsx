import type { ReactNode } from 'react';

import type { ApprovalDetail, ExpenseCategory } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { getCategoryLabelKey } from '@/features/expenses/categories';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

/** Stands in for a subject that was edited or deleted after the decision. */
export function DecidedLines({ approval }: { approval: ApprovalDetail }): ReactNode {
  const { t, localize, formatDateRange } = useTranslation();
  return (
    <Section title={t('approvals.outdated.title')}>
      <RowGroup>
        <ListRow
          icon="history"
          tone="muted"
          title={localize(approval.title)}
          subtitle={t('approvals.outdated.message')}
        />
        {approval.decided_lines.map((line, index) => (
          <ListRow
            key={index}
            title={
              line.title ? localize(line.title) : t(getCategoryLabelKey(line.category as ExpenseCategory))
            }
            subtitle={[formatDateRange(line.start_date, line.end_date ?? line.start_date), line.note]
              .filter(Boolean)
              .join(' · ')}
            value={formatMoney(line.amount_fen)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
