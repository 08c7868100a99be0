import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '@/domain/language';

import type { AppOptions } from '../../e2e/support/fixtures';
import { PHONES } from '../../e2e/support/phones';
import baseConfig from '../../playwright.config';

/** One project for each language, phone and text size: `ja-393`, `en-320-text130`. */
const projects = LANGUAGES.flatMap((language) =>
  Object.values(PHONES).flatMap((phone) => {
    const name = `${language}-${phone.viewport.width}`;
    return [
      { name, default: phone !== PHONES.large, use: { language, phone } },
      {
        name: `${name}-text130`,
        default: false,
        use: { language, phone, textSizePercentage: 130 },
      },
    ];
  }),
);

/** These reach each state once, on the medium phone, and then shrink the window to the small one. */
const resizingProjects = LANGUAGES.map((language) => ({
  name: `${language}-both`,
  default: false,
  use: { language, deviceScaleFactor: 1 },
}));

export default defineConfig<AppOptions>(baseConfig, {
  testDir: 'scenarios',
  testMatch: '*.ts',
  // The first action of a scenario waits for its history, of up to 40,000 bets, to be stored.
  timeout: 180_000,
  use: { actionTimeout: 120_000, deviceScaleFactor: 2, reducedMotion: 'reduce' },
  projects: [...projects, ...resizingProjects],
});
