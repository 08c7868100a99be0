import { expect } from '@playwright/test';

import { getChartHeader, openChart, tapAtLabels } from './support/chartSteps';
import { test } from './support/fixtures';

const RACE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

test.beforeEach(async ({ app }) => {
  const bets = RACE_NUMBERS.map((raceNumber) => ({
    race: { date: '2026-12-22', raceNumber },
    stakeYen: 1000 * raceNumber,
  }));
  await app.launchApp({ bets });
  await app.tapControl('Analysis', 'tab');
  await app.tapControl('Breakdown');
});

test('a tap reaches each of 12 bars', async ({ app, page }) => {
  const chart = await openChart({ app, page }, 'Race number', /^Race number: bar chart/);

  for (const raceNumber of RACE_NUMBERS) {
    await tapAtLabels(chart, String(raceNumber), '0');

    await expect(getChartHeader(page)).toContainText(`${raceNumber}R−${raceNumber},000`);
  }
});

test("Back from a bar's bets returns to that bar", async ({ app, page }) => {
  const chart = await openChart({ app, page }, 'Race number', /^Race number: bar chart/);
  await tapAtLabels(chart, '3', '0');
  await app.tapControl('Show 1 bet: 3R');
  await app.waitForText('Nakayama 3R');

  await app.tapControl('Back');

  await expect(getChartHeader(page)).toContainText('3R−3,000');
});
