import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { useTranslation } from '@/locales/use-translation';

import { useInbox } from '../receipts/queries';

export function InboxShortcut(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInbox().data?.length ?? 0;
  return (
    <RowGroup>
      <ListRow
        icon="qr-code-scanner"
        title={t('expenses.inbox.title')}
        subtitle={count > 0 ? t('expenses.inbox.count', { count }) : t('expenses.inbox.summary')}
        onPress={() => navigation.navigate('ReceiptInbox')}
      />
    </RowGroup>
  );
}
