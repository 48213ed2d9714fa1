import * as Sentry from '@sentry/react-native';

import {createCrashReporter} from '@/services/native/sentry';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.cueline.test/1';

function filterEvent(event) {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0].beforeSend(event);
}

test('without a DSN, Sentry is neither started nor called', () => {
  createCrashReporter(undefined).reportError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('with a DSN, errors are captured', () => {
  const error = new Error('failure');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('sessions, traces and breadcrumbs are off', () => {
  createCrashReporter(DSN);

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
  });
});

test.each([
  ['user-1', {id: 'user-1'}],
  [null, null],
])('user id %s sets the Sentry user to %j', (userId, expectedUser) => {
  createCrashReporter(DSN).setUserId(userId);

  expect(Sentry.setUser).toHaveBeenCalledWith(expectedUser);
});

test('an event keeps only the id of the user', () => {
  const event = filterEvent({user: {id: 'user-1', ip_address: '192.0.2.1'}});

  expect(event.user).toEqual({id: 'user-1'});
});

test('an event contains no e-mail address', () => {
  const email = 'mira@cueline.test';

  const event = filterEvent({
    message: `Sign-in of ${email} failed`,
    exception: {values: [{value: `Unknown address "${email}"`}]},
    extra: {__serialized__: {email}},
  });

  expect(JSON.stringify(event)).not.toContain(email);
});
