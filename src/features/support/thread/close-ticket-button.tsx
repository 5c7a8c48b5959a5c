import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { HeaderButton } from '@/components/header';
import { useTranslation } from '@/locales/use-translation';

import { useCloseTicket } from '../queries';

export function CloseTicketButton({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeTicket = useCloseTicket(ticketId);
  function closeSheet(): void {
    closeTicket.reset();
    setIsConfirming(false);
  }
  return (
    <>
      <HeaderButton icon="task-alt" label={t('support.thread.close')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('support.thread.closeTitle')}
          message={t('support.thread.closeMessage')}
          confirmTitle={t('support.thread.close')}
          mutation={closeTicket}
          onConfirm={() => closeTicket.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
