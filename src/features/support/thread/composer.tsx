import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import type { TicketDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FieldError, getOutlineClasses } from '@/components/form/field';
import { getFormError } from '@/components/form/field-errors';
import { Input } from '@/components/form/input';
import { Icon } from '@/components/icon';
import { BottomBar } from '@/components/screen';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';
import { useColors } from '@/theme/use-colors';

import { useReopenTicket, useSendMessage } from '../queries';

function ReopenBar({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reopenTicket = useReopenTicket(ticketId);
  return (
    <BottomBar>
      <ErrorBanner error={reopenTicket.error} onRetry={reopenTicket.mutate} />
      <Text className="text-center text-muted">{t('support.thread.closed')}</Text>
      <Button
        variant="outline"
        title={t('support.thread.reopen')}
        isLoading={reopenTicket.isPending}
        isDisabled={!isOnline}
        onPress={reopenTicket.mutate}
      />
    </BottomBar>
  );
}

/** The draft is cleared only once the server has stored it. It stays editable if the other side closes the ticket. */
export function Composer({ ticket }: { ticket: TicketDetail }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState('');
  const sendMessage = useSendMessage(ticket.id);
  const hasDraft = draft.trim() !== '';
  const fieldError = getFieldErrors(sendMessage.error).text;

  function sendDraft(): void {
    // Text that was appended during the request stays in the field.
    const removeSentText = (current: string): string =>
      current.startsWith(draft) ? current.slice(draft.length).trimStart() : current;
    sendMessage.mutate(draft.trim(), { onSuccess: () => setDraft(removeSentText) });
  }

  if (ticket.can_reopen && !hasDraft) return <ReopenBar ticketId={ticket.id} />;
  return (
    <BottomBar>
      <ErrorBanner error={getFormError(sendMessage.error)} onRetry={hasDraft ? sendDraft : undefined} />
      <FieldError error={fieldError} />
      <View className="flex-row items-end gap-2">
        <View className={mergeClasses(getOutlineClasses({ error: fieldError }), 'flex-1')}>
          <Input
            multiline
            aria-label={t('support.thread.message')}
            placeholder={t('support.thread.placeholder')}
            value={draft}
            onChangeText={setDraft}
            className="max-h-32"
          />
        </View>
        <Touchable
          aria-label={t('support.thread.send')}
          aria-busy={sendMessage.isPending}
          disabled={!hasDraft || !isOnline || sendMessage.isPending}
          onPress={sendDraft}
          className="h-12 w-12 items-center justify-center rounded-field bg-primary"
        >
          {sendMessage.isPending ? (
            <ActivityIndicator color={colors['on-primary']} />
          ) : (
            <Icon name="send" color="on-primary" />
          )}
        </Touchable>
      </View>
      <DiscardGuard hasChanges={hasDraft} />
    </BottomBar>
  );
}
