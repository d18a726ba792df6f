/** Sentry. A report is rebuilt from an allowlist, so it says where the code failed and no more. */
import * as Sentry from '@sentry/react-native';

import pickFields from '../utils/pickFields';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'environment',
  'sdk',
  'debug_meta',
];
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'];

/**
 * An error's message can quote any value, so it is dropped. The stack parser also reads the lines
 * of a multi-line message as frames, and those have no line and column.
 */
function scrubException({ type, mechanism = {}, stacktrace }) {
  const frames = (stacktrace?.frames ?? [])
    .filter(({ lineno, colno }) => lineno !== undefined && colno !== undefined)
    .map((frame) => pickFields(frame, FRAME_FIELDS));
  return { type, mechanism: pickFields(mechanism, ['type', 'handled']), stacktrace: { frames } };
}

/** Without a `dsn` the SDK is never started. `tags` describe the phone, and join every report. */
export default function createCrashReports({ dsn, release, tags }) {
  if (!dsn) return { reportError() {} };
  Sentry.init({
    dsn,
    release,
    // The native SDKs bypass `beforeSend`, and keep unsent events on disk.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) =>
      event.exception?.values
        ? {
            ...pickFields(event, EVENT_FIELDS),
            tags,
            exception: { values: event.exception.values.map(scrubException) },
          }
        : null,
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
