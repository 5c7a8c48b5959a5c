import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import { saveAtRevision } from '@/api/save-at-revision';
import type {
  RatingForm,
  SupportContacts,
  SupportContactsForm,
  TicketDetail,
  TicketForm,
  TicketStatus,
  TicketView,
} from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { useCreateOnce } from '@/components/form/use-create-once';

const TICKET_MUTATION_META = { invalidates: RESOURCES_BY_TOPIC.support };

/** `account` is persisted, so the hotline is available offline. */
const CONTACTS_KEY: QueryKey = ['account', 'support-contacts'];

const getTicketKey = (ticketId: string): QueryKey => ['support', 'ticket', ticketId];

export function useTickets(): PagedQuery<TicketView> {
  return usePagedQuery(['support', 'tickets'], (cursor) => api.get('/tickets', { query: { cursor } }));
}

export function useInbox(status: TicketStatus): PagedQuery<TicketView> {
  return usePagedQuery(['support', 'inbox', status], (cursor) =>
    api.get('/support/inbox', { query: { status, cursor } }),
  );
}

export function useHasAgent(isEnabled: boolean): UseQueryResult<boolean> {
  return useQuery({
    queryKey: ['colleagues', 'has-agent'],
    queryFn: async () => (await api.get('/colleagues', { query: { role: ['agent'] } })).items.length > 0,
    enabled: isEnabled,
  });
}

function fetchTicket(ticketId: string): Promise<TicketDetail> {
  return api.get('/tickets/{ticket_id}', { path: { ticket_id: ticketId } });
}

export function useTicket(ticketId: string): UseQueryResult<TicketDetail> {
  return useQuery({ queryKey: getTicketKey(ticketId), queryFn: () => fetchTicket(ticketId) });
}

function useTicketMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<TicketDetail>,
): UseMutationResult<TicketDetail, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (ticket) => void queryClient.setQueryData(getTicketKey(ticket.id), ticket),
    meta: TICKET_MUTATION_META,
  });
}

export function useCreateTicket(): UseMutationResult<TicketDetail, Error, TicketForm> {
  return useTicketMutation(
    useCreateOnce({
      create: (body: TicketForm, header) => api.post('/tickets', { header, body }),
      fetch: fetchTicket,
      // A ticket cannot be edited, so the edited text follows as a message.
      update: ({ id, messages }, { text }) =>
        messages.some((message) => message.text === text.trim())
          ? undefined
          : api.post('/tickets/{ticket_id}/messages', {
              path: { ticket_id: id },
              header: { 'idempotency-key': randomUUID() },
              body: { text },
            }),
    }),
  );
}

/** A retry of the same `text` reuses its idempotency key. Edited text, or the next message, gets a new one. */
export function useSendMessage(ticketId: string): UseMutationResult<TicketDetail, Error, string> {
  const unconfirmedMessage = useRef<{ text: string; key: string } | null>(null);
  return useTicketMutation(async (text) => {
    if (unconfirmedMessage.current?.text !== text) unconfirmedMessage.current = { text, key: randomUUID() };
    const ticket = await api.post('/tickets/{ticket_id}/messages', {
      path: { ticket_id: ticketId },
      header: { 'idempotency-key': unconfirmedMessage.current.key },
      body: { text },
    });
    unconfirmedMessage.current = null;
    return ticket;
  });
}

export function useCloseTicket(ticketId: string): UseMutationResult<TicketDetail, Error, void> {
  return useTicketMutation(() => api.post('/tickets/{ticket_id}/close', { path: { ticket_id: ticketId } }));
}

export function useReopenTicket(ticketId: string): UseMutationResult<TicketDetail, Error, void> {
  return useTicketMutation(() => api.post('/tickets/{ticket_id}/reopen', { path: { ticket_id: ticketId } }));
}

export function useRateTicket(ticketId: string): UseMutationResult<TicketDetail, Error, RatingForm> {
  return useTicketMutation((body) =>
    api.put('/tickets/{ticket_id}/rating', { path: { ticket_id: ticketId }, body }),
  );
}

export function useMarkTicketRead(ticketId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/tickets/{ticket_id}/read', { path: { ticket_id: ticketId } }),
    meta: TICKET_MUTATION_META,
  });
}

export function useSupportContacts(): UseQueryResult<SupportContacts> {
  return useQuery({ queryKey: CONTACTS_KEY, queryFn: () => api.get('/support/contacts') });
}

/** The form's untouched fields must follow `contacts`. */
export function useUpdateSupportContacts(
  contacts: SupportContactsForm,
): UseMutationResult<SupportContacts, Error, SupportContactsForm> {
  return useMutation({
    mutationFn: (edited) =>
      saveAtRevision(async (query) => {
        const { hotline, email } = await api.get('/support/contacts');
        return api.put('/admin/support-contacts', {
          query,
          body: mergeChanges(contacts, edited, { hotline, email }),
        });
      }),
    meta: { invalidates: ['account', 'admin'] },
  });
}
