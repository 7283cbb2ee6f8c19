import * as Sentry from '@sentry/react-native';
import { pick } from 'es-toolkit';

import type { CrashReporter } from '../device/services';

const BUNDLE_FILE_NAME = /\/(index\.android\.bundle|main\.jsbundle)$/;

/** The other default integrations record requests, logs or native calls. */
const ALLOWED_INTEGRATIONS = [
  'DebugMeta',
  'Dedupe',
  'DeviceContext',
  'Release',
  'RewriteFrames',
  'SdkInfo',
];

function redactException(exception: Sentry.Exception): Sentry.Exception {
  const { type, mechanism, stacktrace } = exception;
  // Sentry can take a line of a multi-line message for a stack frame.
  const frames = (stacktrace?.frames ?? [])
    .filter(frame => BUNDLE_FILE_NAME.test(frame.filename ?? ''))
    .map(frame =>
      pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']),
    );
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames },
  };
}

/** An allow-list: any message, URL or extra value may quote mail. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'environment',
      'release',
      'dist',
      'sdk',
      'debug_meta',
    ]),
    contexts: {
      device: pick(event.contexts?.device ?? {}, ['family', 'model']),
      os: pick(event.contexts?.os ?? {}, ['name', 'version']),
    },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** Without a `dsn`, Sentry is not started and reports nothing. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: redactEvent,
      integrations: defaults => [
        ...defaults.filter(({ name }) => ALLOWED_INTEGRATIONS.includes(name)),
        Sentry.reactNativeErrorHandlersIntegration({
          onunhandledrejection: false,
        }),
      ],
      // A native crash bypasses `beforeSend`, so its context is never collected.
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableMemoryIntrospection: false,
      sendDefaultPii: false,
      // Crashes only.
      enableAppHangTracking: false,
      enableAutoPerformanceTracing: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
    });
  }
  return { reportCrash: error => Sentry.captureException(error) };
}
