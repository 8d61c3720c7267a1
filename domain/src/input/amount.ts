import type { MinorUnits } from '../entities';
import { normalizeSymbols } from './normalizeSymbols';

/** A comma is accepted only as a thousands separator, so that `12,50` is not read as 1250. */
const AMOUNT_PATTERN = /^¥?(\d+|\d{1,3}(?:,\d{3})+)?(?:[.。](\d{0,2}))?元?$/;

/** Returns null unless `text` is a non-negative amount of yuan with at most two decimals. */
export function parseAmount(text: string): MinorUnits | null {
  const [, yuan = '', fen = ''] = AMOUNT_PATTERN.exec(normalizeSymbols(text)) ?? [];
  if (yuan === '' && fen === '') return null;
  return Number(yuan.replace(/,/g, '') + fen.padEnd(2, '0'));
}

/** Yuan without a currency sign: `3,000` or `1,150.10`. `parseAmount` is its inverse. */
export function formatAmount(amount: MinorUnits): string {
  const yuan = String(Math.floor(amount / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const fen = amount % 100;
  return fen === 0 ? yuan : `${yuan}.${String(fen).padStart(2, '0')}`;
}

export function formatMoney(amount: MinorUnits): string {
  return `¥${formatAmount(amount)}`;
}
