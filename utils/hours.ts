import type { Language } from '../types/basics';

/** 750 minutes are "12.5", or "12,5". */
export const decimalHours = (minutes: number, language: Language): string =>
  (minutes / 60).toLocaleString(language, { maximumFractionDigits: 2, useGrouping: false });
