import axios, { type AxiosError } from 'axios';

import { useLanguageStore } from '@/session/language';
import { endSession, useSessionStore } from '@/session/session';

import { type ApiClient, createApiClient } from './create-client';

const REQUEST_TIMEOUT_MS = 15_000;

const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiBaseUrl(baseUrl: string): void {
  http.defaults.baseURL = baseUrl;
}

export function getApiUrl(path: string): string {
  return http.getUri({ url: path });
}

export function getRequestHeaders(): Record<string, string> {
  const token = useSessionStore.getState().session?.token;
  return {
    'Accept-Language': useLanguageStore.getState().language,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

// Synchronous, so that a request has the token of the session that sent it, even if that ends at once.
http.interceptors.request.use(
  (config) => {
    config.headers.set(getRequestHeaders());
    return config;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(undefined, async (error: AxiosError) => {
  // A late answer to a previous session's request must not end the current session.
  const isCurrentSession = error.config?.headers.Authorization === getRequestHeaders().Authorization;
  if (error.response?.status === 401 && isCurrentSession) await endSession('expired');
  throw error;
});

const client = createApiClient(http);
const pendingPosts = new Map<string, Promise<unknown>>();

/** A double tap can precede the render that disables its button, so an identical POST joins the pending one. */
const sendPost: typeof client.post = (path, ...options) => {
  const key = JSON.stringify([getRequestHeaders(), path, options]);
  const response =
    pendingPosts.get(key) ?? client.post(path, ...options).finally(() => pendingPosts.delete(key));
  pendingPosts.set(key, response);
  return response as ReturnType<typeof client.post<typeof path>>;
};

export const api: ApiClient = { ...client, post: sendPost };
