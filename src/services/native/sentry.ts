import * as Sentry from '@sentry/react-native';

import type {CrashReporter} from '../types';

const EMAIL_PATTERN = /[^\s@"'<>]+@[^\s@"'<>]+/g;

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const redactEmails = (text?: string) =>
    text?.replace(EMAIL_PATTERN, '[email]');
  return {
    ...event,
    user: event.user && {id: event.user.id},
    // Holds the fields of a thrown value that is not an Error, such as a request body.
    extra: undefined,
    message: redactEmails(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: redactEmails(exception.value),
      })),
    },
  };
}

/** Starts Sentry for errors only. Without `dsn` it is never started and reports are dropped. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return {setUserId: () => {}, reportError: () => {}};
  }
  Sentry.init({
    dsn,
    beforeSend: removePersonalData,
    enableAppHangTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs contain request URLs, and so search terms.
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
  });
  return {
    setUserId: userId => Sentry.setUser(userId === null ? null : {id: userId}),
    reportError: error => {
      Sentry.captureException(error);
    },
  };
}
