import type { ExplicitBet } from '../../../e2e/support/explicitHistory';
import { defineBetsScenario } from '../defineBetsScenario';
import { defineScenario, type ScenarioContext } from '../defineScenario';

const EXTREME_BETS: ExplicitBet[] = [
  {
    race: '2026-keisei-hai-autumn-handicap',
    betType: 'bracket_quinella',
    stakeYen: 10_000_000,
    payoutYen: 1_000_000_000,
  },
  {
    race: '2026-jbc-classic',
    betType: 'quinella_place',
    stakeYen: 120_000,
    note: '3-7, 3-9, 3-12. The rail was fast all day, so I kept to low draws',
  },
  { race: { raceNumber: 9 }, betType: 'place', payoutYen: 1000 },
];

async function openPeriodSheet({ app, t }: ScenarioContext): Promise<void> {
  await app.tapControl(new RegExp(`^${t('common.period.title')}:`));
}

async function waitForSkeleton({ page, t }: ScenarioContext): Promise<void> {
  // The splash screen has a progress bar too.
  await page.getByRole('tab', { name: t('common.tabs.Home') }).waitFor();
  await page.getByRole('progressbar').first().waitFor();
}

function waitForBetRows({ app }: ScenarioContext): Promise<void> {
  return app.waitForText('→');
}

async function selectEmptyPeriod(context: ScenarioContext): Promise<void> {
  const { app, t } = context;
  await openPeriodSheet(context);
  await app.tapControl(t('common.period.thisMonth'), 'radio');
  await app.waitForText(t('bets.emptyPeriod.title'));
}

for (const [screenName, defineState] of [
  ['home', defineScenario],
  ['bets', defineBetsScenario],
] as const) {
  defineState(`${screenName}-default`, {}, waitForBetRows);
  defineState(`${screenName}-loading`, { faults: { betsRead: 'hang' } }, waitForSkeleton);
  defineState(`${screenName}-load-failed`, { faults: { betsRead: 'fail' } }, ({ app, t }) =>
    app.waitForText(t('common.loadFailed.title')),
  );
  defineState(`${screenName}-no-bets`, { bets: [] }, ({ app, t }) =>
    app.waitForText(t('bets.noBets.title')),
  );
  defineState(
    `${screenName}-empty-period`,
    { bets: [{ race: '2026-japan-cup' }] },
    selectEmptyPeriod,
  );
  defineState(`${screenName}-overall-loss`, { bets: { betCount: 5000, seed: 1 } }, waitForBetRows);
  defineState(`${screenName}-extreme-values`, { bets: EXTREME_BETS }, waitForBetRows);
}

defineScenario('home-period-sheet', {}, async (context) => {
  await openPeriodSheet(context);
  await context.app.waitForText(context.t('common.period.customRange'));
});

defineScenario('home-custom-range-sheet', {}, async (context) => {
  const { app, t } = context;
  await openPeriodSheet(context);
  await app.tapControl(t('common.period.customRange'), 'radio');
  await app.waitForText(t('common.period.apply'));
});

defineScenario('home-custom-range', { now: '2027-01-04T18:00:00+09:00' }, async (context) => {
  const { app, t } = context;
  await openPeriodSheet(context);
  await app.tapControl(t('common.period.customRange'), 'radio');
  await app.tapControl(t('common.period.apply'));
  await app.waitForText(/2026.*2027/);
});

defineScenario('home-previous-month', { bets: [{ race: '2026-japan-cup' }] }, async (context) => {
  await selectEmptyPeriod(context);
  await context.app.tapControl(context.t('filter.previous.month'));
  await waitForBetRows(context);
});
