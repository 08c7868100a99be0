import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/domain/language';
import { createI18n } from '@/locales/i18n';

import { type AppDriver, createAppDriver } from './appDriver';
import { collectConsoleProblems } from './consoleProblems';
import { emulateSafeArea, emulateTextSize, type Phone, PHONES } from './phones';

export interface AppOptions {
  language: Language;
  phone: Phone;
  textSizePercentage: number;
  /** Console output that the test provokes on purpose. Any other error or warning fails it. */
  expectedConsoleError: RegExp | undefined;
}

export interface AppFixtures {
  app: AppDriver;
  t: TFunction;
}

export const test = baseTest.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],
  phone: [PHONES.medium, { option: true }],
  textSizePercentage: [100, { option: true }],
  expectedConsoleError: [undefined, { option: true }],

  locale: ({ language }, provide) => provide(language),
  viewport: ({ phone }, provide) => provide(phone.viewport),
  t: ({ language }, provide) => provide(createI18n(language).t),

  app: async ({ page, phone, textSizePercentage, expectedConsoleError }, provide) => {
    const problems = collectConsoleProblems(page);
    await emulateSafeArea(page, phone.safeAreaInsets);
    await emulateTextSize(page, textSizePercentage);
    // Under a dev server, these sockets would reload the page whenever a file is saved.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});

    const app = createAppDriver(page);
    await app.setControls({ fontScale: textSizePercentage / 100 });
    await provide(app);

    const unexpectedProblems = problems.filter((problem) => !expectedConsoleError?.test(problem));
    expect(unexpectedProblems, 'console errors and warnings').toEqual([]);
  },
});
