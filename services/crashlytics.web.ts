import type { CrashReporter } from '../types/adapters';

/** The Crashlytics package is for phones only. */
export const createCrashReporter = (): CrashReporter | undefined => undefined;
