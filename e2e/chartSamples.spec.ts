import { expect } from '@playwright/test';

import { formatDate } from '@/domain/dateFormat';
import { getRacecourse } from '@/domain/masterData';

import { readChartSample } from './support/chartSamples';
import { getChartHeader, getLabelCenter, openChart, tapAtLabels } from './support/chartSteps';
import { test } from './support/fixtures';

async function openSample({ app, page }, bets, viewTitle, summaryPattern) {
  await app.launchApp({ bets });
  await app.tapControl('Analysis', 'tab');
  return openChart({ app, page }, viewTitle, summaryPattern);
}

function listCourseNames(bets) {
  return [...new Set(bets.map(({ race }) => getRacecourse(race.courseId).name.en))];
}

/** Taps each column of chart, expects the header to name its course, and returns the names. */
async function tapVisibleCourses(chart) {
  const labels = await chart.getByText(/^[A-Z][a-z]+$/).allTextContents();
  for (const label of labels.toReversed()) {
    await tapAtLabels(chart, label, '100%');
    await expect(getChartHeader(chart.page())).toHaveAccessibleName(new RegExp(`: ${label}$`));
  }
  return labels;
}

for (const sampleName of ['outlier-20-courses', 'outlier-26-courses', 'losses-26-courses']) {
  test(`a tap reaches every course of ${sampleName}`, async ({ app, page }) => {
    // It taps up to 26 courses in turn.
    test.slow();
    const bets = readChartSample(sampleName);
    const chart = await openSample({ app, page }, bets, 'Courses', /^Bubble chart/);
    const nextButton = page.getByRole('button', { name: 'Next courses' });

    const tappedNames = await tapVisibleCourses(chart);
    while (await nextButton.isEnabled()) {
      await nextButton.tap();
      await expect(chart.getByText(tappedNames.at(-1), { exact: true })).toBeHidden();
      tappedNames.push(...(await tapVisibleCourses(chart)));
    }

    expect(tappedNames.toSorted()).toEqual(listCourseNames(bets).toSorted());
  });
}

test('a tap reaches every race of scatter-8-races', async ({ app, page }) => {
  const bets = readChartSample('scatter-8-races');
  const chart = await openSample({ app, page }, bets, 'Efficiency', /^Scatter plot/);
  const { x: hundredX } = await getLabelCenter(chart, '100');
  const { x: thousandX } = await getLabelCenter(chart, '1k');

  for (const { race, stakeYen, payoutYen } of bets) {
    const { y } = await getLabelCenter(chart, payoutYen > 0 ? '>1,000%' : '0%');
    await page.touchscreen.tap(hundredX + (thousandX - hundredX) * Math.log10(stakeYen / 100), y);

    await expect(getChartHeader(page)).toHaveAccessibleName(
      `Show 1 bet: Tokyo ${race.raceNumber}R`,
    );
  }
});

test('repeated taps reach every race that shares a dot in two-years', async ({ app, page }) => {
  const bets = readChartSample('two-years');
  const chart = await openSample({ app, page }, bets, 'Efficiency', /^Scatter plot/);
  const winningDates = bets.filter((bet) => bet.payoutYen > 0).map((bet) => bet.race.date);

  for (const [index, date] of winningDates.toReversed().entries()) {
    await tapAtLabels(chart, '1k', '300%');

    await expect(getChartHeader(page)).toContainText(formatDate(date, 'yearMonthDay', 'en'));
    await expect(getChartHeader(page)).toContainText(`${index + 1} of 8 · tap again`);
  }
});
