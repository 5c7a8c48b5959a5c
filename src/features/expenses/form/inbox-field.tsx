import type { ReactNode } from 'react';

import type { InboxReceipt } from '@/api/schema';
import { RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { useTranslation } from '@/locales/use-translation';

import { InboxRow } from '../inbox/inbox-row';
import { useInboxSnapshot } from '../receipts/queries';

const MAX_ROW_COUNT = 5;

interface InboxFieldProps {
  attachedIds: (string | null)[];
  onAdd(receipts: InboxReceipt[]): void;
}

/** Offers the receipts that were in the inbox when the form opened. */
export function InboxField({ attachedIds, onAdd }: InboxFieldProps): ReactNode {
  const { t } = useTranslation();
  const receipts = useInboxSnapshot().data?.items.filter(({ id }) => !attachedIds.includes(id)) ?? [];
  if (receipts.length === 0) return null;
  return (
    <Section
      title={t('expenses.inbox.title')}
      action={{
        title: t('expenses.inbox.addAll', { count: receipts.length }),
        onPress: () => onAdd(receipts),
      }}
    >
      <RowGroup>
        {receipts.slice(0, MAX_ROW_COUNT).map((receipt) => (
          <InboxRow key={receipt.id} receipt={receipt} action="add" onPress={() => onAdd([receipt])} />
        ))}
      </RowGroup>
    </Section>
  );
}
