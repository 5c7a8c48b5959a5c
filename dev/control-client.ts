import axios from 'axios';

import type { Credentials, Role } from '@/api/schema';

export interface TestLogin {
  role: Role;
  name: string;
  email: string;
}

export interface Mail {
  subject: string;
  body: string;
}

export interface WebhookReceiver {
  url: string;
  requests: { path: string; query: string; headers: Record<string, string>; body: string }[];
}

/** The dev server's control API. docs/supplier-gateway.md lists the gateway's modes. */
export interface ControlClient {
  listTestLogins(): Promise<TestLogin[]>;
  listMails(recipient: string): Promise<Mail[]>;
  getSignInCode(recipient: string): Promise<string>;
  /** Signs in without a mail. */
  createSignIn(email: string): Promise<Credentials>;
  setClock(now: Date): Promise<void>;
  advanceClock(seconds: number): Promise<void>;
  /** Modes that are left out return to normal. */
  setGatewayModes(modes: object): Promise<void>;
  cancelAsSupplier(bookingId: string): Promise<void>;
  getWebhookReceiver(): Promise<WebhookReceiver>;
  /** With status 200, the default `body` is a success in every format. */
  setReceiverResponse(statusCode: number, body?: string): Promise<void>;
  /** `fields` replace those of `SampleInvoice` in server/dev/invoices/sample.py. */
  createInvoice(format: 'pdf' | 'ofd' | 'xml' | 'photo', fields?: object): Promise<Uint8Array>;
  /** Also polls every active booking. */
  runJobs(): Promise<void>;
  /** Deletes all data of a temporary server, and restores its clock and stand-ins. */
  resetState(): Promise<void>;
}

export function createControlClient(baseURL: string): ControlClient {
  const http = axios.create({ baseURL });
  http.interceptors.response.use((response) => response.data);
  return {
    listTestLogins: () => http.get('/test-logins'),
    listMails: (recipient) => http.get('/mails', { params: { recipient } }),
    getSignInCode: (recipient) => http.get('/sign-in-code', { params: { recipient } }),
    createSignIn: (email) => http.post('/sign-ins', null, { params: { email } }),
    setClock: (now) => http.put('/clock', { now }),
    advanceClock: (seconds) => http.post('/clock/advance', { seconds }),
    setGatewayModes: (modes) => http.put('/gateway/modes', modes),
    cancelAsSupplier: (bookingId) => http.post(`/gateway/bookings/${encodeURIComponent(bookingId)}/cancel`),
    getWebhookReceiver: () => http.get('/webhook-receiver'),
    setReceiverResponse: (statusCode, body) =>
      http.put('/webhook-receiver/response', { status_code: statusCode, body }),
    createInvoice: async (format, fields = {}) =>
      new Uint8Array(
        await http.post<never, ArrayBuffer>(`/invoices/${format}`, fields, { responseType: 'arraybuffer' }),
      ),
    runJobs: () => http.post('/jobs/run'),
    resetState: () => http.post('/reset'),
  };
}
