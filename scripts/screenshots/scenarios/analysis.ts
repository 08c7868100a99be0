import { expect } from '@playwright/test';

import { readChartSample } from '../../../e2e/support/chartSamples';
import {
  ALL_COURSE_BETS,
  BETS_WITH_EXCLUSIONS,
  BETS_WITH_WHOLE_DAYS,
  BETS_WITHOUT_DISTANCE,
  CHART_HISTORIES,
  LOW_RATE_BETS,
} from '../analysisHistories';
import {
  centerOnScreen,
  filterByResult,
  getTableHeading,
  openView,
  selectPeriod,
  selectView,
  VIEW_KEYS,
} from '../analysisSteps';
import { defineScenario } from '../defineScenario';

const TWENTY_YEAR_HISTORY = { betCount: 40_000, seed: 1 };
const JANUARY_NOW = '2027-01-09T12:00:00+09:00';

for (const viewKey of VIEW_KEYS) {
  defineScenario(`analysis-${viewKey}-demo`, {}, (context) => openView(context, viewKey));

  defineScenario(`analysis-${viewKey}-no-bets`, { bets: [] }, async (context) => {
    await selectView(context, viewKey);
    await context.app.waitForText(context.t('analysis.empty.title'));
  });

  for (const [historyName, bets] of Object.entries(CHART_HISTORIES)) {
    defineScenario(`analysis-${viewKey}-${historyName}`, { bets }, (context) =>
      openView(context, viewKey),
    );
  }

  const tableHistories = { demo: undefined, 'largest-amounts': CHART_HISTORIES['largest-amounts'] };
  for (const [historyName, bets] of Object.entries(tableHistories)) {
    defineScenario(`analysis-${viewKey}-${historyName}-table`, { bets }, async (context) => {
      await openView(context, viewKey);
      await centerOnScreen(getTableHeading(context, viewKey));
    });
  }
}

for (const viewKey of ['profit', 'efficiency'] as const) {
  defineScenario(`analysis-${viewKey}-twenty-years`, { bets: TWENTY_YEAR_HISTORY }, (context) =>
    openView(context, viewKey),
  );
}

for (const viewKey of ['courses', 'heatmap'] as const) {
  defineScenario(`analysis-${viewKey}-all-courses`, { bets: ALL_COURSE_BETS }, (context) =>
    openView(context, viewKey),
  );
}

defineScenario(
  'analysis-betTypes-two-axes',
  { bets: [{ payoutYen: 4200 }, {}, { betType: 'trio', payoutYen: 800 }] },
  (context) => openView(context, 'betTypes'),
);

defineScenario(
  'analysis-betTypes-three-axes',
  {
    bets: [
      { payoutYen: 4200 },
      {},
      { betType: 'place', payoutYen: 1300 },
      { betType: 'trio', payoutYen: 800 },
    ],
  },
  (context) => openView(context, 'betTypes'),
);

defineScenario('analysis-heatmap-hit-rate', {}, async (context) => {
  await openView(context, 'heatmap');
  await context.app.tapControl(context.t('common.figures.hitRate'), 'radio');
  await context.app.waitForText(/^100%$/);
});

defineScenario('analysis-betTypes-low-rates', { bets: LOW_RATE_BETS }, (context) =>
  openView(context, 'betTypes'),
);

const VIEW_KEYS_BY_SAMPLE = {
  'outlier-20-courses': 'courses',
  'outlier-26-courses': 'courses',
  'losses-26-courses': 'courses',
  'equal-profit-courses': 'courses',
  'scatter-8-races': 'efficiency',
} as const;

for (const [sampleName, viewKey] of Object.entries(VIEW_KEYS_BY_SAMPLE)) {
  defineScenario(
    `analysis-${viewKey}-${sampleName}`,
    { bets: readChartSample(sampleName) },
    (context) => openView(context, viewKey),
  );
}

defineScenario(
  'analysis-courses-last-page',
  { bets: readChartSample('outlier-26-courses') },
  async (context) => {
    await openView(context, 'courses');
    const nextButton = context.page.getByRole('button', { name: context.t('analysis.pager.next') });
    await centerOnScreen(nextButton);
    while (await nextButton.isEnabled()) {
      await nextButton.tap();
    }
  },
);

for (const [historyName, bets] of Object.entries({
  exclusions: BETS_WITH_EXCLUSIONS,
  'missing-surface': readChartSample('missing-surface'),
})) {
  defineScenario(`analysis-heatmap-${historyName}`, { bets }, async (context) => {
    await openView(context, 'heatmap');
    await centerOnScreen(getTableHeading(context, 'heatmap'));
  });
}

defineScenario(
  'analysis-heatmap-all-distances-missing',
  { bets: BETS_WITHOUT_DISTANCE },
  async (context) => {
    await selectView(context, 'heatmap');
    await context.app.waitForText(context.t('analysis.heatmap.noCells'));
  },
);

const COMPARISONS = {
  'this-year': ['thisYear', {}],
  'this-month': ['thisMonth', {}],
  'this-year-in-january': ['thisYear', { now: JANUARY_NOW }],
  'this-year-of-two': ['thisYear', { bets: CHART_HISTORIES['two-years'] }],
} as const;

for (const [name, [periodKey, options]] of Object.entries(COMPARISONS)) {
  defineScenario(`analysis-profit-${name}`, options, async (context) => {
    await selectPeriod(context, context.t(`common.period.${periodKey}`));
    await openView(context, 'profit');
  });
}

defineScenario('analysis-profit-comparison', {}, async (context) => {
  const { page, t } = context;
  await selectPeriod(context, t('common.period.thisYear'));
  await openView(context, 'profit');
  await centerOnScreen(page.getByText(t('analysis.profit.previous.sameDates.year')));
});

defineScenario(
  'analysis-efficiency-whole-days',
  { bets: BETS_WITH_WHOLE_DAYS },
  async (context) => {
    const { page, t } = context;
    await openView(context, 'efficiency');
    await centerOnScreen(page.getByText(t('analysis.efficiency.wholeDays', { count: 2 })));
  },
);

defineScenario('analysis-no-filter-match', { bets: [{}] }, async (context) => {
  const { app, t } = context;
  await openView(context, 'profit');
  await filterByResult(context, 'hit');
  await app.waitForText(t('analysis.empty.noMatch'));
});

defineScenario('analysis-only-refunds', { bets: [{}] }, async (context) => {
  await openView(context, 'profit');
  await filterByResult(context, 'refunded');
  await context.app.waitForText(context.t('analysis.empty.refunded'));
});

defineScenario('analysis-profit-selected-day', {}, async (context) => {
  await openView(context, 'profit');
  await context.page.getByRole('slider').locator('svg').first().waitFor();
  await context.page.getByRole('slider').tap({ position: { x: 150, y: 40 } });
});

defineScenario('analysis-empty-period', { bets: [{ race: '2026-japan-cup' }] }, async (context) => {
  await selectPeriod(context, context.t('common.period.thisMonth'));
  await selectView(context, 'profit');
  await context.app.waitForText(context.t('analysis.empty.title'));
});

defineScenario('analysis-custom-range', {}, async (context) => {
  const { app, page, t } = context;
  await selectPeriod(context, t('common.period.customRange'));
  await page.getByText(t('common.period.lastWeek')).tap();
  await app.tapControl(t('common.period.apply'));
  await openView(context, 'profit');
});

defineScenario('analysis-loading', { faults: { betsRead: 'hang' } }, async (context) => {
  await selectView(context, 'profit');
  await expect(context.page.getByRole('progressbar')).toBeVisible();
});

defineScenario('analysis-load-failed', { faults: { betsRead: 'fail' } }, async (context) => {
  await selectView(context, 'profit');
  await context.app.waitForText(context.t('common.loadFailed.title'));
});
