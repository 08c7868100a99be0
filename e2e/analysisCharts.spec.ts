import { expect } from '@playwright/test';

import { getChartHeader, getLabelCenter, openChart, tapAtLabels } from './support/chartSteps';
import { test } from './support/fixtures';

const BETS = [
  { race: '2026-february-stakes', betType: 'trio', stakeYen: 500 },
  { race: '2026-takarazuka-kinen', betType: 'place', stakeYen: 2000, payoutYen: 4000 },
  { race: '2026-arima-kinen', betType: 'win', stakeYen: 5000, payoutYen: 12_500 },
];

test.beforeEach(async ({ app }) => {
  await app.launchApp({ bets: BETS });
  await app.tapControl('Analysis', 'tab');
});

test('a tap on the profit line shows the nearest day', async ({ app, page }) => {
  const chart = await openChart({ app, page }, 'Profit', /^Line chart/);

  await tapAtLabels(chart, 'Jul', '0');

  await expect(getChartHeader(page)).toHaveText(
    'Cumulative profit+1,500Jun 14, 2026 · day +2,0001 bet',
  );
});

test('holding and dragging on the profit line moves the selection', async ({ app, page }) => {
  const chart = await openChart({ app, page }, 'Profit', /^Line chart/);
  const start = await getLabelCenter(chart, 'Jul');
  const end = await getLabelCenter(chart, 'Mar');

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await expect(getChartHeader(page)).toContainText('Jun 14, 2026');
  await page.mouse.move(end.x, end.y, { steps: 10 });
  await page.mouse.up();

  await expect(getChartHeader(page)).toContainText('Feb 22, 2026');
});

test('a tap on the radar shows the bet type of that spoke', async ({ app, page }) => {
  const chart = await openChart({ app, page }, 'Bet types', /^Radar chart/);

  await tapAtLabels(chart, 'Place', 'Place');

  await expect(getChartHeader(page)).toHaveText('Place200.0%Hit rate 100.0% · +2,0001 bet');
});

test('a tap on the scatter shows the race at that stake and return rate', async ({ app, page }) => {
  const chart = await openChart({ app, page }, 'Efficiency', /^Scatter plot/);

  await tapAtLabels(chart, '2k', '200%');

  await expect(getChartHeader(page)).toHaveText(
    'Takarazuka Kinen200.0%Jun 14, 2026 · Hanshin 11R1 bet¥2,000 → ¥4,000',
  );
});

test('a tap on a bubble shows its course', async ({ app, page }) => {
  const chart = await openChart({ app, page }, 'Courses', /^Bubble chart/);

  await tapAtLabels(chart, 'Hanshin', '200%');

  await expect(getChartHeader(page)).toHaveText('Hanshin200.0%¥2,000 staked · +2,0001 bet');
});

test('a tap on the heatmap shows its cell', async ({ app, page }) => {
  await app.tapControl('Heatmap', 'tab');

  await app.tapControl(/^Tokyo · Short/, 'radio');

  await expect(getChartHeader(page)).toHaveText('Tokyo · Short0.0%Hit rate 0.0% · −5001 bet');
});
