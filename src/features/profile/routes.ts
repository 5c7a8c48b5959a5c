import type { DocumentType } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    DocumentForm: { type?: DocumentType } | undefined;
    TravellerDetails: undefined;
  }
}

export const PROFILE_ROUTES = {
  DocumentForm: { load: () => require('./document-form-screen').DocumentFormScreen },
  TravellerDetails: { load: () => require('./traveller-details-screen').TravellerDetailsScreen },
} satisfies Partial<Routes>;
