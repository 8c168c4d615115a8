import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../types/adapters';

export function createCrashReporter(): CrashReporter | undefined {
  // Made at launch, since making it also installs the handler for uncaught errors.
  const crashlytics = getCrashlytics();
  return { record: (error) => recordError(crashlytics, error) };
}
