import { object, type AnyObjectSchema, type InferType } from 'yup';
import type { Phrase, Role } from './basics';

/**
 * Who may call: `anyone`; `signedIn`, even with no account record yet; an account of `anyStatus`;
 * any `active` account; or an active one of a given role.
 */
export type Access = 'anyone' | 'signedIn' | 'anyStatus' | 'active' | Role;

export interface Contract<A extends Access = Access, Input = unknown, Result = unknown> {
  access: A;
  schema: AnyObjectSchema;
  /** Never set: it only carries the types. */
  shapes?: { input: Input; result: Result };
}

export type InputOf<C extends Contract> = NonNullable<C['shapes']>['input'];
export type ResultOf<C extends Contract> = NonNullable<C['shapes']>['result'];

/** Declares a callable: `callable('coach', object({ … })).returns<{ id: string }>()`. */
export const callable = <A extends Access, S extends AnyObjectSchema>(access: A, schema: S) => ({
  returns: <Result = void>(): Contract<A, InferType<S>, Result> => ({ access, schema }),
});

export const noInput = object({});

/** What a refusal tells the app: a code to branch on, and the words to show. */
export interface RefusalDetails {
  code: string;
  phrase: Phrase;
  /** Fills the phrase, and may carry more for the screen, such as clashing dates. */
  values: Record<string, unknown>;
}

/** A failure that a person can be told about. The server throws it, and the app receives the same. */
export class Refusal extends Error implements RefusalDetails {
  constructor(
    readonly code: string,
    readonly phrase: Phrase,
    readonly values: Record<string, unknown> = {},
  ) {
    super(code);
  }
}

/** `throw refusal(classRefusals, 'classFull')`: the key is the code. */
export const refusal = <Code extends string>(
  phrases: Record<Code, Phrase>,
  code: NoInfer<Code>,
  values?: Record<string, unknown>,
): Refusal => new Refusal(code, phrases[code], values);
