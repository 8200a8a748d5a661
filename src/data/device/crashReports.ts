import * as Sentry from '@sentry/react-native';
import { Refusal } from '../../domain/refusal';
import type { Services } from '../services';

/**
 * A name cannot be recognised in free text, so no free text leaves: a report is built afresh from
 * the kind of error, the place in the code and the release.
 */
function withoutPatientData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment } = event;
  const values = event.exception?.values?.map((exception) => ({
    type: exception.type,
    mechanism: { type: 'generic', handled: exception.mechanism?.handled },
    stacktrace: {
      frames: exception.stacktrace?.frames?.map((frame) => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  }));
  const build = {
    platform,
    release,
    dist,
    environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
  };
  return { type, event_id, timestamp, level, ...build, exception: { values } };
}

/** Starts Sentry if a DSN is set. Without one, reports go nowhere. */
export function startCrashReports(dsn: string | undefined): Services['report'] {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes skip `beforeSend`, so no breadcrumb may be collected in the first place.
      maxBreadcrumbs: 0,
      beforeBreadcrumb: () => null,
      beforeSend: withoutPatientData,
    });
  }
  return (error) => {
    if (dsn && !(error instanceof Refusal)) Sentry.captureException(error);
  };
}
