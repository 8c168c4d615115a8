import type { Language } from '../types/basics';
import { CURRENCY_DECIMALS, type Currency } from '../types/billing';

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', pt: 'pt-PT' };

/** 4550 cents are 45.5 euros. */
export const majorUnits = (amount: number, currency: Currency): number => amount / 10 ** CURRENCY_DECIMALS[currency];

/** "€45.50" or "45,50 €". A round amount has no decimals. */
export function formatMoney(amount: number, currency: Currency, language: Language): string {
  const value = majorUnits(amount, currency);
  const decimals = Number.isInteger(value) ? 0 : CURRENCY_DECIMALS[currency];
  return value.toLocaleString(LOCALES[language], {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}
