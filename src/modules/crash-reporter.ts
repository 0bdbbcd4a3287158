import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/shared/services/types';

import type { BuildSettings } from './build-settings';

const EMAIL_PATTERN = /[^\s@"'<>]+@[^\s@"'<>]+\.\p{L}{2,}/gu;
const BEARER_TOKEN_PATTERN = /Bearer\s+[\w.~+/=-]+/gi;
const SECRET_FIELD_PATTERN =
  /(?:password|token|code|nonce)"?\s*[:=]\s*(?:"(?:\\.|[^"\\])*"|[^\s&]+)/gi;

function redactText(text: string | undefined): string | undefined {
  return text
    ?.replace(BEARER_TOKEN_PATTERN, '[redacted]')
    .replace(SECRET_FIELD_PATTERN, '[redacted]')
    .replace(EMAIL_PATTERN, '[redacted]');
}

/** Keeps the outline of a request or action, and drops console output, which can hold anything. */
function scrubBreadcrumb(breadcrumb: Sentry.Breadcrumb): Sentry.Breadcrumb | null {
  if (breadcrumb.category === 'console') return null;
  const data: Record<string, unknown> = breadcrumb.data ?? {};
  return {
    ...breadcrumb,
    message: redactText(breadcrumb.message),
    data:
      typeof data.url === 'string'
        ? { method: data.method, status_code: data.status_code, url: data.url.split('?')[0] }
        : undefined,
  };
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    // Sentry serializes a thrown non-Error value, such as a request config, into `extra`.
    extra: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
    // Native breadcrumbs join the event without passing through `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
  };
}

export function startCrashReporter({ sentryDsn, release }: BuildSettings): CrashReporter {
  if (!sentryDsn) return { reportError: () => undefined };

  Sentry.init({
    dsn: sentryDsn,
    release,
    sendDefaultPii: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
