import type { Language } from '../types/basics';
import { CURRENCY_DECIMALS, type Currency } from '../types/billing';

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', pt: 'pt-PT' };

/** 4550 cents are 45.5 euros. */
export const majorUnits = (amount: number, currency: Currency): number => amount / 10 ** CURRENCY_DECIMALS[currency];

/** A round amount has no decimals. */
function written(amount: number, currency: Currency, language: Language, style: Intl.NumberFormatOptions): string {
  const value = majorUnits(amount, currency);
  const decimals = Number.isInteger(value) ? 0 : CURRENCY_DECIMALS[currency];
  return value.toLocaleString(LOCALES[language], {
    ...style,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

/** "€45.50" or "45,50 €". */
export const formatMoney = (amount: number, currency: Currency, language: Language): string =>
  written(amount, currency, language, { style: 'currency', currency });

/** What a money field starts with: "45,50", or nothing for no amount. */
export const typedMoney = (amount: number, currency: Currency, language: Language): string =>
  amount > 0 ? written(amount, currency, language, { useGrouping: false }) : '';
