// The word joiner prevents a line break after the sign, which would make the amount look positive.
const MINUS_SIGN = '−\u2060';

/** 123450 gives "¥1,234.50" and 80000 gives "¥800". */
export function formatMoney(amountFen: number): string {
  const digits = formatYuanInput(Math.abs(amountFen)).replace(/\B(?=(\d{3})+(\.|$))/g, ',');
  return `${amountFen < 0 ? MINUS_SIGN : ''}¥${digits}`;
}

/** Like `formatMoney`, with a plus sign before a positive amount. */
export function formatSignedMoney(amountFen: number): string {
  return `${amountFen > 0 ? '+' : ''}${formatMoney(amountFen)}`;
}

/** The text with which an amount field starts: 123450 gives "1234.50". */
export function formatYuanInput(amountFen: number): string {
  const [yuan, fen] = [Math.floor(amountFen / 100), amountFen % 100];
  return fen ? `${yuan}.${String(fen).padStart(2, '0')}` : String(yuan);
}

/** The text of an amount in minor units: 4550 with 2 decimals gives "45.50". */
export function formatDecimal(minorUnitCount: number, decimalCount: number): string {
  return (minorUnitCount / 10 ** decimalCount).toFixed(decimalCount);
}

/** Converts a typed number to units of its last decimal. Returns null rather than round or guess. */
export function parseDecimal(text: string, decimalCount: number): number | null {
  const normalized = text
    .normalize('NFKC')
    .replace('。', '.')
    .trim()
    // A comma before the last one or two digits is a decimal comma. Before three, it groups thousands.
    .replace(/^(\d*),(\d{0,2})$/, '$1.$2');
  const match = /^(\d{1,3}(?:,\d{3}){1,3}|\d{0,12})(?:\.(\d*))?$/.exec(normalized);
  const [, whole = '', fraction = ''] = match ?? [];
  if ((!whole && !fraction) || fraction.length > decimalCount) return null;
  return Number(whole.replaceAll(',', '') + fraction.padEnd(decimalCount, '0'));
}

/** Converts a typed amount in yuan to fen. */
export function parseYuan(text: string): number | null {
  return parseDecimal(text.normalize('NFKC').replace(/^\s*¥|元\s*$/g, ''), 2);
}
