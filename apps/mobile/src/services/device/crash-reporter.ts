import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '../types';

// A JSON Web Token, or six or more digits with optional separators: a CPF, PIN, code, phone or card number.
const SECRET_PATTERN = /eyJ[\w.-]+|\d(?:[\s.-]?\d){5,}/g;

function redactErrorMessages(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(SECRET_PATTERN, '[REDACTED]');
  }
}

export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => undefined, recordFailedRequest: () => undefined };

  const client = Bugsnag.start({
    apiKey,
    // Automatic breadcrumbs would record URLs and console output.
    enabledBreadcrumbTypes: [],
    onError: redactErrorMessages,
  });
  return {
    reportError: (error) => client.notify(error),
    recordFailedRequest: ({ route, status, code }) =>
      client.leaveBreadcrumb('Request failed', { route, status, code }, 'request'),
  };
}
