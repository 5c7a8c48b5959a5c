import type { ClaimDetail, ClaimForm, ClaimItemForm, ExpenseCategory, ReceiptView } from '@/api/schema';
import { readFen } from '@/components/form/form-text-field';
import { formatYuanInput } from '@/lib/money';

import { hasCity, hasUnitCount } from '../categories';

export interface ItemValues {
  /** Identifies the item while its index changes. */
  itemKey: string;
  expense_date: string;
  category: ExpenseCategory;
  amount_fen: string;
  unit_count: string;
  city_id: string | null;
  description: string;
  invoice_number: string;
  /** Named as the API field, so that it receives that field's errors. */
  receipt_id: string | null;
  receipt: ReceiptView | null;
}

export interface ClaimFormValues {
  purpose: string;
  trip_id: string | null;
  items: ItemValues[];
}

export function createItemValues(itemKey: string, today: string): ItemValues {
  return {
    itemKey,
    expense_date: today,
    category: 'car',
    amount_fen: '',
    unit_count: '1',
    city_id: null,
    description: '',
    invoice_number: '',
    receipt_id: null,
    receipt: null,
  };
}

export function getSavedClaimValues(claim: ClaimDetail): ClaimFormValues {
  return {
    purpose: claim.purpose,
    trip_id: claim.trip?.id ?? null,
    items: claim.items.map((item) => ({
      itemKey: item.id,
      expense_date: item.expense_date,
      category: item.category,
      amount_fen: formatYuanInput(item.amount_fen),
      unit_count: String(item.unit_count),
      city_id: item.city_id,
      description: item.description,
      invoice_number: item.invoice_number ?? '',
      receipt_id: item.receipt?.id ?? null,
      receipt: item.receipt,
    })),
  };
}

/** Returns null unless `text` is a whole number. */
export function parseUnitCount(text: string): number | null {
  const normalized = text.normalize('NFKC').trim();
  return /^\d{1,6}$/.test(normalized) ? Number(normalized) : null;
}

function createItemBody(item: ItemValues): ClaimItemForm {
  return {
    expense_date: item.expense_date,
    category: item.category,
    amount_fen: readFen(item.amount_fen),
    unit_count: hasUnitCount(item.category) ? (parseUnitCount(item.unit_count) ?? 1) : 1,
    city_id: hasCity(item.category) ? item.city_id : null,
    description: item.description,
    invoice_number: item.invoice_number,
    receipt_id: item.receipt_id,
  };
}

/** `values` must have passed validation. */
export function createClaimBody(values: ClaimFormValues, orderIds: string[], isDraft: boolean): ClaimForm {
  return { ...values, items: values.items.map(createItemBody), order_ids: orderIds, is_draft: isDraft };
}
