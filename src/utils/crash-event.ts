import type { ErrorEvent } from '@sentry/react-native';

/** Keeps where a fault happened and on what. Messages go, since any of them may quote a book. */
export function withoutReaderData(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  } = event;
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map((fault) => ({
        type: fault.type,
        stacktrace: fault.stacktrace,
        mechanism: fault.mechanism && {
          type: fault.mechanism.type,
          handled: fault.mechanism.handled,
        },
      })),
    },
  };
}
