import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

// Amounts, notes and race names can appear in any free text: an error message, a console line, a
// touched label. These functions therefore copy known fields and never try to redact.

export const SCREEN_CATEGORY = 'screen';

const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;
const BUNDLE_FILE_NAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];
/** Hermes reports every frame of a release bundle on this line, with the offset as its column. */
const BYTECODE_LINE_NUMBER = 1;

/** Keeps only the breadcrumbs that recordScreen added. */
export function filterBreadcrumb({ category, message, timestamp }: Breadcrumb): Breadcrumb | null {
  return category === SCREEN_CATEGORY ? { category, message, timestamp } : null;
}

/**
 * Keeps only bytecode offsets, from which the source map restores function names. Sentry parses the
 * lines of a multi-line message as frames too, so a frame's other fields can hold the user's text.
 */
function filterFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(
      ({ filename = '', lineno }) =>
        BUNDLE_FILE_NAMES.includes(filename) && lineno === BYTECODE_LINE_NUMBER,
    )
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

function filterException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: filterFrames(stacktrace?.frames ?? []) },
  };
}

/** Rebuilds event from an allowlist. Returns null for an event that is not an exception. */
export function filterEvent(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values ?? [];
  if (exceptions.length === 0) {
    return null;
  }
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: event.contexts?.os?.name, version: event.contexts?.os?.version } },
    exception: { values: exceptions.map(filterException) },
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => filterBreadcrumb(breadcrumb) ?? []),
  };
}
