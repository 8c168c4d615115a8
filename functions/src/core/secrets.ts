import { createHash, randomBytes } from 'node:crypto';

/** 192 random bits, safe in a URL. */
export const randomToken = (): string => randomBytes(24).toString('hex');

/** Makes any text a document id, and keeps tokens and addresses out of the database. */
export const digest = (text: string): string => createHash('sha256').update(text).digest('hex');
