import axios, { type AxiosError } from 'axios';

import { useLanguageStore } from '@/session/language';
import { endSession, useSessionStore } from '@/session/session';

import { createApiClient } from './create-client';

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

http.interceptors.request.use((config) => {
  config.headers.set(getRequestHeaders());
  return config;
});

http.interceptors.response.use(undefined, async (error: AxiosError) => {
  // A late answer to a previous session's request must not end the current session.
  const isCurrentSession = error.config?.headers.Authorization === getRequestHeaders().Authorization;
  if (error.response?.status === 401 && isCurrentSession) await endSession('expired');
  throw error;
});

export const api = createApiClient(http);
