import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { HeaderButton } from '@/components/header';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';

import { useCloseTicket } from '../queries';

export function CloseTicketButton({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useConfirmation(useCloseTicket(ticketId), undefined);
  return (
    <>
      <HeaderButton icon="task-alt" label={t('support.thread.close')} onPress={openSheet} />
      {sheetProps && (
        <ConfirmSheet
          title={t('support.thread.closeTitle')}
          message={t('support.thread.closeMessage')}
          confirmTitle={t('support.thread.close')}
          {...sheetProps}
        />
      )}
    </>
  );
}
