import type { CrashReporter } from '@/shared/services/types';

export const loggingCrashReporter: CrashReporter = {
  reportError: (error) => console.error('Crash report:', error),
};
