import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { GuestForm, GuestView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { useTranslation } from '@/locales/use-translation';
import type { MainParamList, ScreenProps, Traveller } from '@/navigation/routes';

import { DocumentFields } from './document-fields';
import { useBookableTravellers, useCreateGuest, useRemoveGuest, useUpdateGuest } from './queries';

type GuestFormParams = MainParamList['GuestForm'];

function RemoveGuestButton({ guest, onRemoved }: { guest: GuestView; onRemoved(): void }): ReactNode {
  const { t } = useTranslation();
  const removeGuest = useRemoveGuest();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('travellers.guests.remove');
  return (
    <>
      <Button variant="destructiveOutline" title={title} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('travellers.guests.removeTitle', { name: guest.name })}
          message={t('travellers.guests.removeMessage')}
          confirmTitle={title}
          mutation={removeGuest}
          onConfirm={() => removeGuest.mutate(guest.id, { onSuccess: onRemoved })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Stored details are never read back, so for a saved guest an empty field keeps its value. */
function GuestFields({ params, ...props }: { guest?: GuestView; params: GuestFormParams }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'GuestForm'>['navigation']>();
  // Kept after a removal, until the screen has closed.
  const [guest] = useState(props.guest);
  const type = params.documentType ?? guest?.documents[0]?.type ?? 'resident_id';
  const form = useForm<GuestForm>({
    defaultValues: { name: guest?.name ?? '', mobile: '', document: { type, legal_name: '', number: '' } },
  });
  const createGuest = useCreateGuest();
  const updateGuest = useUpdateGuest();
  const mutation = guest ? updateGuest : createGuest;
  const [isDone, setIsDone] = useState(false);

  /** Replaces the guest among the travellers of the search, or without `saved` removes them. */
  function leaveForm(saved?: GuestView): void {
    if (!params.search) return setIsDone(true);
    const { name, booking } = params.search;
    const others = booking.travellers?.filter(({ id }) => id !== guest?.id) ?? [];
    const added: Traveller[] = saved ? [{ id: saved.id, name: saved.name, is_guest: true }] : [];
    const travellers = [...others, ...added];
    navigation.popTo(
      name,
      { booking: { ...booking, travellers: travellers.length > 0 ? travellers : undefined } },
      { merge: true },
    );
  }

  const submitForm = form.handleSubmit((values) => {
    const options = {
      onSuccess: leaveForm,
      onError: (error: Error) => showFieldErrors(error, form.setError),
    };
    if (!guest) return createGuest.mutate(values, options);
    const { name, mobile, document } = values;
    const hasDocument = Boolean(document.legal_name || document.number);
    updateGuest.mutate(
      { id: guest.id, name, mobile: mobile || undefined, document: hasDocument ? document : undefined },
      options,
    );
  });

  // Going back in an effect lets the guard turn off first.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <FormProvider {...form}>
      <ScrollContent>
        {!guest && <Banner tone="muted" message={t('travellers.guests.rules')} />}
        <Card className="gap-4">
          <FormTextField control={form.control} name="name" isRequired label={t('travellers.guests.name')} />
          <FormTextField
            control={form.control}
            name="mobile"
            isRequired={!guest}
            label={t('profile.details.mobile')}
            placeholder={guest?.masked_mobile ?? undefined}
            hint={t(guest ? 'travellers.guests.keepsValue' : 'travellers.guests.mobileHint')}
            inputMode="tel"
          />
          <DocumentFields storedDocuments={guest?.documents ?? []} isRequired={!guest} />
        </Card>
        <Banner tone="primary" icon="lock" message={t('travellers.guests.privacy')} />
        {guest && params.search && <RemoveGuestButton guest={guest} onRemoved={() => leaveForm()} />}
      </ScrollContent>
      <SaveBar mutation={mutation} hasChanges={form.formState.isDirty && !isDone} onSave={submitForm} />
    </FormProvider>
  );
}

export function GuestFormScreen({ route: { params } }: ScreenProps<'GuestForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useBookableTravellers();
  return (
    <Screen
      header={<Header title={t(params.guestId ? 'travellers.guests.edit' : 'travellers.guests.add')} />}
    >
      <QueryContent query={query} hidesRefetchError>
        {({ guests }) => (
          <GuestFields guest={guests.find(({ id }) => id === params.guestId)} params={params} />
        )}
      </QueryContent>
    </Screen>
  );
}
