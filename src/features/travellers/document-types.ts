import type { KeyboardTypeOptions } from 'react-native';

import type { DocumentType } from '@/api/schema';

/** A resident ID can end in X, which a number pad lacks. */
export const DOCUMENT_KEYBOARDS: Record<DocumentType, KeyboardTypeOptions> = {
  resident_id: 'numbers-and-punctuation',
  passport: 'ascii-capable',
  hong_kong_macao_permit: 'ascii-capable',
  taiwan_permit: 'number-pad',
};

export const DOCUMENT_TYPES = Object.keys(DOCUMENT_KEYBOARDS) as DocumentType[];
