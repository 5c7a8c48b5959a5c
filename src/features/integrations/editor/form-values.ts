import { getRandomBytes } from 'expo-crypto';

import type {
  IntegrationForm,
  IntegrationSystem,
  IntegrationView,
  Language,
  WebhookEventType,
} from '@/api/schema';

export const EVENT_GROUPS = ['trip', 'approval', 'order', 'claim', 'bill'] as const;
type EventGroup = (typeof EVENT_GROUPS)[number];

const DEFAULT_GROUPS: Record<IntegrationSystem, EventGroup[]> = {
  oa: ['trip', 'approval'],
  finance: ['order', 'claim', 'bill'],
  collaboration: ['approval'],
};
const SECRET_BYTE_COUNT = 24;

/** An empty `webhook_url` or `secret` keeps the stored value. */
export interface IntegrationValues extends IntegrationForm {
  webhook_url: string;
  secret: string;
  removesSecret: boolean;
}

export function filterEvents(events: WebhookEventType[], groups: EventGroup[]): WebhookEventType[] {
  return events.filter((event) => groups.some((group) => event.startsWith(`${group}.`)));
}

interface FormContext {
  system: IntegrationSystem;
  integration: IntegrationView | null;
  availableEvents: WebhookEventType[];
  language: Language;
}

export function createFormValues({
  system,
  integration,
  availableEvents,
  language,
}: FormContext): IntegrationValues {
  return {
    format: integration?.format ?? (system === 'collaboration' ? 'dingtalk' : 'standard'),
    webhook_url: '',
    secret: '',
    removesSecret: false,
    events: integration?.events ?? filterEvents(availableEvents, DEFAULT_GROUPS[system]),
    language: integration?.language ?? language,
  };
}

export function buildRequestBody({
  webhook_url,
  secret,
  removesSecret,
  ...values
}: IntegrationValues): IntegrationForm {
  return {
    ...values,
    webhook_url: webhook_url.trim() || null,
    secret: secret.trim() || (removesSecret ? '' : null),
  };
}

export function generateStandardSecret(): string {
  return `whsec_${btoa(String.fromCharCode(...getRandomBytes(SECRET_BYTE_COUNT)))}`;
}
