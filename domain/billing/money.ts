import { CURRENCIES, CURRENCY_DECIMALS, type Currency } from '../../types/billing';

const SYMBOL = [/[€£₲]|[a-z]*\$|kr\.?|euros?/.source, ...CURRENCIES].join('|');
const SYMBOL_AT_AN_END = new RegExp(`^(?:${SYMBOL})|(?:${SYMBOL})$`, 'i');
/** No currency here has three decimals, so three digits after a separator are thousands. */
const AMOUNT = /^(\d*|[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Reads "45,50", "45.50 €" or "1.200" as minor units. Null if it is not an amount of that currency. */
export function parseMoney(typed: string, currency: Currency): number | null {
  const [, whole = '', grouping, point, fraction = ''] =
    AMOUNT.exec(typed.trim().replace(SYMBOL_AT_AN_END, '').trim()) ?? [];
  const decimals = CURRENCY_DECIMALS[currency];
  if (!(whole || fraction) || (grouping && grouping === point) || fraction.length > decimals) return null;
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
}
