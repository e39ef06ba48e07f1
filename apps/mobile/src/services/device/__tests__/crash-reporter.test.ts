import Bugsnag from '@bugsnag/expo';

import { createCrashReporter } from '../crash-reporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));

function getBugsnagOptions() {
  createCrashReporter('api-key');
  return jest.mocked(Bugsnag.start).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('does not start Bugsnag without an API key', () => {
  createCrashReporter(undefined).reportError(new Error('failed'));

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

it('turns the automatic breadcrumbs off', () => {
  expect(getBugsnagOptions().enabledBreadcrumbTypes).toEqual([]);
});

it.each([
  ['CPF', '111.444.777-35'],
  ['PIN', '482915'],
  ['card number', '5555 4444 3333 1111'],
])('redacts a %s in an error message', (_name, secret) => {
  const event = { errors: [{ errorMessage: `invalid value ${secret} at index 3` }] };

  getBugsnagOptions().onError(event);

  expect(event.errors[0].errorMessage).toBe('invalid value [REDACTED] at index 3');
});
