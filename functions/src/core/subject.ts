import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { Contract } from '../../../types/contract';
import type { CollectionName, Records } from '../../../types/records';
import type { Handlers } from './callable';
import type { Context, Listeners } from './context';
import type { LinkPage } from './linkPage';
import type { Privacy } from './privacy';

export interface Job {
  every: 'minute' | 'night';
  /** Takes only what is due, in pages, and is safe to run twice: see `drain`. */
  run(context: Context): Promise<void>;
}

export interface Change<C extends CollectionName> {
  before: Records[C] | null;
  after: Records[C] | null;
  /** The parent document's id, in a subcollection. */
  parentId: string;
}

/** Changes arrive at least once and in any order. */
export interface Trigger<C extends CollectionName = CollectionName> {
  collection: C;
  parent?: CollectionName;
  on: 'create' | 'write';
  run(change: Change<C>, context: Context): Promise<void>;
}

export const trigger = <C extends CollectionName>(definition: Trigger<C>): Trigger => definition;

/** All that one folder of `functions/src` adds to the server. Job, trigger and endpoint keys name deployed functions. */
export interface Subject<Owned, Calls extends Record<string, Contract>> {
  calls: Handlers<Calls>;
  privacy: Privacy<Context, Owned>;
  on?: Listeners;
  jobs?: Record<string, Job>;
  triggers?: Record<string, Trigger>;
  /** Pages behind links in emails, by purpose. */
  pages?: Record<string, LinkPage>;
  endpoints?: Record<string, (request: Request, response: Response, context: Context) => Promise<void>>;
  /** The account has gone from Firebase Authentication, by whatever way. */
  onAuthDeleted?(userId: string, context: Context): Promise<void>;
}
