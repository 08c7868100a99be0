import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Language } from '@/domain/language';

import type { LaunchOptions } from '../../e2e/support/appDriver';
import { type AppFixtures, test } from '../../e2e/support/fixtures';
import { emulateSafeArea, PHONES } from '../../e2e/support/phones';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Longer than a screen transition, and than a control's pressed state. */
const SETTLE_DURATION_MS = 600;

interface ScenarioOptions extends LaunchOptions {
  expectedConsoleError?: RegExp;
}

export interface ScenarioContext extends AppFixtures {
  page: Page;
  language: Language;
}

async function saveScreenshot(page: Page, directoryName: string, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, directoryName, `${name}.png`),
    animations: 'disabled',
  });
}

/**
 * Launches the app with options, runs reachState and saves `screenshots/<project>/<name>.png`.
 * reachState must end by waiting for something that only the finished state shows.
 */
export function defineScenario(
  name: string,
  { expectedConsoleError, ...launchOptions }: ScenarioOptions,
  reachState: (context: ScenarioContext) => Promise<void>,
): void {
  test.describe(() => {
    test.use({ expectedConsoleError });

    test(name, async ({ app, page, t, language }, { project }) => {
      await app.launchApp(launchOptions);
      await reachState({ app, page, t, language });
      if (project.name !== `${language}-both`) {
        await saveScreenshot(page, project.name, name);
        return;
      }
      for (const { viewport, safeAreaInsets } of [PHONES.medium, PHONES.small]) {
        await emulateSafeArea(page, safeAreaInsets);
        await page.setViewportSize(viewport);
        await saveScreenshot(page, `${language}-${viewport.width}`, name);
      }
    });
  });
}
