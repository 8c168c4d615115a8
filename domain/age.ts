import type { PlainDate } from '../types/basics';

export const CONSENT_AGE = 16;
export const COACH_AGE = 18;

/** Someone born on 29 February turns a year older on 1 March in other years. */
export function ageOn(birthDate: PlainDate, today: PlainDate): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export const needsConsent = (birthDate: PlainDate, today: PlainDate): boolean => ageOn(birthDate, today) < CONSENT_AGE;

/** The first day on which no guardian's consent is needed. */
export const consentEndsOn = (birthDate: PlainDate): PlainDate =>
  `${Number(birthDate.slice(0, 4)) + CONSENT_AGE}${birthDate.slice(4)}`;
