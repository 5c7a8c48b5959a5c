import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { TicketForm } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { Header } from '@/components/header';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { OrderField } from './order-field';
import { useCreateTicket } from './queries';

export function TicketFormScreen({ navigation, route }: ScreenProps<'TicketForm'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError, formState } = useForm<TicketForm>({
    defaultValues: { subject: '', text: '', order_id: route.params?.orderId ?? null },
  });
  const orderId = useController({ control, name: 'order_id' }).field;
  const createTicket = useCreateTicket();
  const submitForm = handleSubmit((values) =>
    createTicket.mutate(values, {
      onSuccess: (ticket) => navigation.replace('TicketThread', { ticketId: ticket.id }),
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  return (
    <Screen header={<Header title={t('support.tickets.new')} />}>
      <ScrollContent>
        <Card className="gap-4">
          <OrderField
            orderId={orderId.value}
            error={formState.errors.order_id?.message}
            onChange={orderId.onChange}
          />
          <FormTextField
            control={control}
            name="subject"
            isRequired
            label={t('support.form.subject')}
            placeholder={t('support.form.subjectPlaceholder')}
          />
          <FormTextField
            control={control}
            name="text"
            isRequired
            multiline
            label={t('support.form.text')}
            hint={t('support.form.textHint')}
          />
        </Card>
      </ScrollContent>
      <BottomBar>
        <ErrorBanner error={getFormError(createTicket.error)} onRetry={submitForm} />
        <Button
          title={t('support.form.submit')}
          isLoading={createTicket.isPending}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      </BottomBar>
      <DiscardGuard hasChanges={formState.isDirty} />
    </Screen>
  );
}
