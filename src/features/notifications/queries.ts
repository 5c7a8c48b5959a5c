import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type { NotificationView } from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

export function useNotifications(): PagedQuery<NotificationView> {
  return usePagedQuery(['notifications'], (cursor) => api.get('/notifications', { query: { cursor } }));
}

export function useMarkNotificationRead(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (notificationId) =>
      api.post('/notifications/{notification_id}/read', { path: { notification_id: notificationId } }),
    meta: { invalidates: RESOURCES_BY_TOPIC.notifications },
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/notifications/read'),
    meta: { invalidates: RESOURCES_BY_TOPIC.notifications },
  });
}
