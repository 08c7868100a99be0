import { expect } from '@playwright/test';

import {
  ALL_COURSE_BETS,
  BETS_WITHOUT_DISTANCE,
  CHART_HISTORIES,
  PARTLY_INCOMPLETE_BETS,
} from '../analysisHistories';
import { getTableHeading, openView, selectView, VIEW_KEYS } from '../analysisSteps';
import { defineScenario } from '../defineScenario';

const TWENTY_YEAR_HISTORY = { betCount: 40_000, seed: 1 };
const JANUARY_NOW = '2027-01-09T12:00:00+09:00';

for (const viewKey of VIEW_KEYS) {
  defineScenario(`analysis-${viewKey}-demo`, {}, (context) => openView(context, viewKey));

  defineScenario(`analysis-${viewKey}-demo-in-january`, { now: JANUARY_NOW }, (context) =>
    openView(context, viewKey),
  );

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
      const heading = getTableHeading(context, viewKey);
      // This call also waits until the pager has stopped moving.
      await heading.scrollIntoViewIfNeeded();
      await heading.evaluate((element) => element.scrollIntoView({ block: 'center' }));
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

defineScenario(
  'analysis-heatmap-some-distances-missing',
  { bets: PARTLY_INCOMPLETE_BETS },
  (context) => openView(context, 'heatmap'),
);

defineScenario(
  'analysis-heatmap-all-distances-missing',
  { bets: BETS_WITHOUT_DISTANCE },
  async (context) => {
    await selectView(context, 'heatmap');
    await context.app.waitForText(context.t('analysis.completeRaces.title'));
  },
);

defineScenario('analysis-custom-range', {}, async (context) => {
  const { app, page, t } = context;
  await app.tapControl(`${t('common.period.title')}: ${t('common.period.allTime')}`);
  await app.tapControl(t('common.period.customRange'), 'radio');
  await page.getByText(t('common.period.lastMonth')).tap();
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
