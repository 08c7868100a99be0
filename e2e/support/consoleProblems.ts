import type { Page } from '@playwright/test';

/** Notices that libraries print only because they run in a browser or in a development bundle. */
const LIBRARY_NOTICES = [
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns an array that receives each console error, console warning and uncaught error of page. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(String(error)));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !LIBRARY_NOTICES.some((notice) => notice.test(message.text()))) {
      problems.push(message.text());
    }
  });
  return problems;
}
