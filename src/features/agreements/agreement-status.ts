import type { AgreementView } from '@/api/schema';

export type AgreementStatus = 'upcoming' | 'active' | 'expired';

export type Validity = Pick<AgreementView, 'valid_from' | 'valid_until'>;

/** Both validity dates are inclusive. */
export function getAgreementStatus(validity: Validity, today: string): AgreementStatus {
  if (today < validity.valid_from) return 'upcoming';
  return today > validity.valid_until ? 'expired' : 'active';
}
