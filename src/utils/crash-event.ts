import type { ErrorEvent, StackFrame } from '@sentry/react-native';

/**
 * Sentry's stack parser also turns lines of a multi-line error message into frames, with the text
 * in `function` and `filename`. Source maps restore real function names from the positions.
 */
function toCodePositions(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(({ lineno, colno }) => lineno !== undefined && colno !== undefined)
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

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
        stacktrace: fault.stacktrace && { frames: toCodePositions(fault.stacktrace.frames) },
        mechanism: fault.mechanism && {
          type: fault.mechanism.type,
          handled: fault.mechanism.handled,
        },
      })),
    },
  };
}
