/** 123450 gives "¥1,234.50" and 80000 gives "¥800". */
export function formatMoney(amountFen: number): string {
  const digits = formatYuanInput(Math.abs(amountFen)).replace(/\B(?=(\d{3})+(\.|$))/g, ',');
  return `${amountFen < 0 ? '−' : ''}¥${digits}`;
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

/** Converts a typed amount in yuan to fen. Returns null rather than round or guess. */
export function parseYuan(text: string): number | null {
  const normalized = text
    .normalize('NFKC')
    .replace('。', '.')
    .replace(/^\s*¥|元\s*$/g, '')
    .trim()
    // A comma before the last one or two digits is a decimal comma. Before three, it groups thousands.
    .replace(/^(\d*),(\d{0,2})$/, '$1.$2');
  const match = /^(\d{1,3}(?:,\d{3}){1,3}|\d{0,12})(?:\.(\d{0,2}))?$/.exec(normalized);
  const [, yuan = '', fen = ''] = match ?? [];
  if (!yuan && !fen) return null;
  return Number(yuan.replaceAll(',', '')) * 100 + Number(fen.padEnd(2, '0'));
}
