import { refusals } from '../i18n/problems';
import { Refusal, refusal, type RefusalDetails } from '../types/contract';
import { adapters } from './adapters';

const MEANING: Record<string, keyof typeof refusals> = {
  'permission-denied': 'notAllowed',
  'not-found': 'notFound',
  unavailable: 'slow',
  'auth/network-request-failed': 'offline',
  'functions/deadline-exceeded': 'slow',
  'functions/unavailable': 'slow',
  // The SDK also says this when it could not reach the server.
  'functions/internal': 'slow',
  'functions/unauthenticated': 'signedOut',
};

/** Turns anything thrown into something that a person can be told. What nobody expected is also reported. */
export function explain(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', details } = Object(error) as { code?: string; details?: RefusalDetails };
  if (details?.phrase) return new Refusal(details.code, details.phrase, details.values);
  const meaning = MEANING[code];
  if (!meaning) adapters().crashes?.record(error instanceof Error ? error : new Error(String(error)));
  return refusal(refusals, meaning ?? 'failed');
}

/** Whether the same thing may work if it is simply tried again. */
export const isPassing = ({ code }: Refusal): boolean => ['offline', 'slow', 'failed'].includes(code);
