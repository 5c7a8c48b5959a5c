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
/** The latest pending write to each URL. */
const pendingWrites = new Map<string, { request: string; response: Promise<unknown> }>();

/** A double tap can precede the render that disables its button, so a repeated write joins the pending one. */
function joinRepeats<Method extends 'post' | 'put' | 'patch' | 'delete'>(method: Method): ApiClient[Method] {
  const send = client[method] as (template: string, options?: object) => Promise<unknown>;
  function sendOnce(template: string, options?: { path?: object }): Promise<unknown> {
    const url = JSON.stringify([template, options?.path]);
    const request = JSON.stringify([method, getRequestHeaders(), options]);
    const pending = pendingWrites.get(url);
    if (pending?.request === request) return pending.response;
    const response = send(template, options).finally(() => {
      if (pendingWrites.get(url)?.response === response) pendingWrites.delete(url);
    });
    pendingWrites.set(url, { request, response });
    return response;
  }
  return sendOnce as ApiClient[Method];
}

export const api: ApiClient = {
  ...client,
  post: joinRepeats('post'),
  put: joinRepeats('put'),
  patch: joinRepeats('patch'),
  delete: joinRepeats('delete'),
};
