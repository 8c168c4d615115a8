import { deviceConventions } from '../services/conventions';
import type { Language } from '../types/basics';
import { createFormat, type Format } from '../utils/format';
import { useLanguage } from './useT';

const formats: Partial<Record<Language, Format>> = {};

const formatFor = (language: Language): Format =>
  (formats[language] ??= createFormat({ language, ...deviceConventions() }));

/** Dates and times in the reader's language, with the device's zone, clock and first weekday. */
export const useFormat = (): Format => formatFor(useLanguage());
