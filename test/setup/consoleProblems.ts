/** Fails a test that prints a console error or warning, such as React's for a duplicate key. */
import { format } from 'node:util';

/** React Navigation's stack triggers this only under Jest, which mocks React Native's version. */
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

const problems: string[] = [];
const allowedPatterns: RegExp[] = [];

function recordProblem(...values: unknown[]): void {
  problems.push(format(...values));
}

/** Lets the current test print console errors and warnings that match pattern. */
export function allowConsoleError(pattern: RegExp): void {
  allowedPatterns.push(pattern);
}

// Not jest.spyOn, which a test's call to jest.restoreAllMocks would undo.
console.error = recordProblem;
console.warn = recordProblem;

afterEach(() => {
  const patterns = [LIBRARY_WARNING_PATTERN, ...allowedPatterns.splice(0)];
  const unexpectedProblems = problems
    .splice(0)
    .filter((problem) => !patterns.some((pattern) => pattern.test(problem)));
  if (unexpectedProblems.length > 0) {
    throw new Error(['Unexpected console errors or warnings:', ...unexpectedProblems].join('\n\n'));
  }
});
