import { randomUUID } from 'expo-crypto';

import type {
  ClaimDetail,
  ClaimForm,
  ClaimItemForm,
  ClaimItemView,
  ExpenseCategory,
  InboxReceipt,
  ReceiptView,
} from '@/api/schema';
import { toCalendarDate } from '@/lib/dates';
import { formatDecimal, formatYuanInput, parseDecimal, parseYuan } from '@/lib/money';

import { hasCity, hasUnitCount } from '../categories';
import { formatKilometres, KM_DECIMAL_COUNT } from '../describe-item';

/** Fields are named as in the API, so that they receive its errors. Numbers are held as typed. */
export interface ItemValues {
  /** Identifies the item while its index changes. */
  itemKey: string;
  expense_date: string;
  category: ExpenseCategory;
  company_category_id: string | null;
  amount_fen: string;
  /** `currency` is null for an item in yuan. */
  foreign_amount: { currency: string | null; decimalCount: number; amount_minor: string };
  distance_metres: string;
  unit_count: string;
  city_id: string | null;
  description: string;
  invoice_number: string;
  receipt_id: string | null;
  receipt: ReceiptView | null;
}

export interface ClaimFormValues {
  purpose: string;
  trip_id: string | null;
  items: ItemValues[];
}

export function createItemValues(expenseDate: string, category: ExpenseCategory = 'car'): ItemValues {
  return {
    itemKey: randomUUID(),
    expense_date: expenseDate,
    category,
    company_category_id: null,
    amount_fen: '',
    foreign_amount: { currency: null, decimalCount: 2, amount_minor: '' },
    distance_metres: '',
    unit_count: '1',
    city_id: null,
    description: '',
    invoice_number: '',
    receipt_id: null,
    receipt: null,
  };
}

/** Returns what `receipt` changes in `item`. An item that already has an amount keeps what was typed. */
export function getReceiptChanges(item: ItemValues, receipt: InboxReceipt): Partial<ItemValues> {
  const { suggestion } = receipt;
  const attachment = { receipt, receipt_id: receipt.id };
  if (!suggestion || item.amount_fen || item.foreign_amount.amount_minor) return attachment;
  return {
    ...attachment,
    category: item.company_category_id ? item.category : suggestion.category,
    expense_date: suggestion.expense_date ?? item.expense_date,
    amount_fen: suggestion.amount_fen ? formatYuanInput(suggestion.amount_fen) : '',
    unit_count: String(suggestion.unit_count),
    description: item.description || suggestion.description,
  };
}

export function createReceiptItemValues(receipt: InboxReceipt): ItemValues {
  const item = createItemValues(toCalendarDate(new Date(receipt.created_at)));
  return { ...item, ...getReceiptChanges(item, receipt) };
}

function getSavedItemValues(item: ClaimItemView): ItemValues {
  const { foreign_amount: foreign, mileage } = item;
  const isAmountEntered = item.amount_fen > 0 && !mileage && (!foreign || foreign.is_from_card_statement);
  return {
    itemKey: item.id,
    expense_date: item.expense_date,
    category: item.category,
    company_category_id: item.company_category?.id ?? null,
    amount_fen: isAmountEntered ? formatYuanInput(item.amount_fen) : '',
    foreign_amount: {
      currency: foreign?.currency ?? null,
      decimalCount: foreign?.decimal_count ?? 2,
      amount_minor: foreign ? formatDecimal(foreign.amount_minor, foreign.decimal_count) : '',
    },
    distance_metres: mileage?.distance_metres ? formatKilometres(mileage.distance_metres) : '',
    unit_count: String(item.unit_count),
    city_id: item.city_id,
    description: item.description,
    invoice_number: item.invoice_number ?? '',
    receipt_id: item.receipt?.id ?? null,
    receipt: item.receipt,
  };
}

export function getSavedClaimValues(claim: ClaimDetail): ClaimFormValues {
  return {
    purpose: claim.purpose,
    trip_id: claim.trip?.id ?? null,
    items: claim.items.filter((item) => !item.per_diem).map(getSavedItemValues),
  };
}

export function listPerDiemDates(claim: ClaimDetail): string[] {
  return claim.items.filter((item) => item.per_diem).map((item) => item.expense_date);
}

/** Text that is not a number is sent as a missing value. */
export function createItemBody(item: ItemValues): ClaimItemForm {
  const { currency, decimalCount, amount_minor: foreignText } = item.foreign_amount;
  const amountMinor = parseDecimal(foreignText, decimalCount);
  return {
    expense_date: item.expense_date,
    category: item.category,
    company_category_id: item.company_category_id,
    amount_fen: parseYuan(item.amount_fen),
    foreign_amount: currency && amountMinor !== null ? { currency, amount_minor: amountMinor } : null,
    distance_metres: parseDecimal(item.distance_metres, KM_DECIMAL_COUNT),
    unit_count: hasUnitCount(item.category) ? (parseDecimal(item.unit_count, 0) ?? 1) : 1,
    city_id: hasCity(item.category) ? item.city_id : null,
    description: item.description,
    invoice_number: item.invoice_number,
    receipt_id: item.receipt_id,
  };
}

export function createClaimBody(
  values: ClaimFormValues,
  fields: Pick<ClaimForm, 'order_ids' | 'per_diem_dates' | 'is_draft'>,
): ClaimForm {
  return { ...values, ...fields, items: values.items.map(createItemBody) };
}
