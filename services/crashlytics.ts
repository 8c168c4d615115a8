import type { CrashReporter } from '../types/adapters';

export const createCrashReporter = (): CrashReporter | undefined => undefined;
