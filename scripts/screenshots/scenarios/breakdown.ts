import { type Dimension, DIMENSIONS } from '@/domain/breakdown/breakdown';
import { GRADES, RACE_CLASSES } from '@/domain/race';

import type { ExplicitBet } from '../../../e2e/support/explicitHistory';
import { BETS_WITH_WHOLE_DAYS, CHART_HISTORIES } from '../analysisHistories';
import { centerOnScreen, filterByResult } from '../analysisSteps';
import { defineScenario, type ScenarioContext } from '../defineScenario';

const WHOLE_DAY_BET: ExplicitBet = { race: { raceNumber: null, surface: null, distanceM: null } };

/** It has a value in every dimension. */
const COMPLETE_BET: ExplicitBet = {
  betType: 'quinella',
  selection: { method: 'box', numbers: [3, 7, 12] },
  stakeYen: 900,
  payoutYen: 400,
};

/** It has no value in any dimension but the weekday. */
const WIN5_BET: ExplicitBet = {
  race: { courseId: 'other', raceNumber: null, surface: null, distanceM: null },
  betType: 'win5',
};

/** Returns ten bets on each of 12 races, which cover every class and grade. */
function createMeetingBets(getPayoutYen: (raceIndex: number) => number): ExplicitBet[] {
  const classes = [
    ...RACE_CLASSES.map((raceClass) => ({ raceClass })),
    ...GRADES.map((grade) => ({ grade })),
  ];
  return classes.flatMap((raceClass, index) =>
    Array.from({ length: 10 }, (_, betIndex) => ({
      race: { date: '2026-12-22', raceNumber: index + 1, ...raceClass },
      stakeYen: index === 11 ? 3000 : 1000,
      payoutYen: betIndex === 0 ? getPayoutYen(index) : 0,
    })),
  );
}

const LOSING_BETS = createMeetingBets((index) => 1000 * ((index * 5) % 14));

const SCENARIOS: [name: string, dimension: Dimension, bets: ExplicitBet[]][] = [
  ['losing', 'raceNumber', [...LOSING_BETS, WHOLE_DAY_BET]],
  ['every-class', 'raceClass', LOSING_BETS],
  ['winning', 'raceNumber', createMeetingBets((index) => 11_000 + 2500 * index)],
  ['huge-payout', 'raceNumber', createMeetingBets((index) => (index === 6 ? 5_000_000 : 4000))],
  ['largest-amounts', 'surface', CHART_HISTORIES['largest-amounts']],
  ['whole-days', 'weekday', BETS_WITH_WHOLE_DAYS],
  ['only-whole-days', 'organiser', [WHOLE_DAY_BET]],
];

async function selectDimension({ app, t }: ScenarioContext, dimension: Dimension): Promise<void> {
  await app.tapControl(t('common.tabs.Analysis'), 'tab');
  await app.tapControl(t('breakdown.title'));
  await app.tapControl(t(`breakdown.dimensions.${dimension}.title`), 'tab');
}

function getRows({ page, t }: ScenarioContext) {
  return page.getByRole('button', { name: t('common.figures.hitRate') });
}

async function openDimension(context: ScenarioContext, dimension: Dimension): Promise<void> {
  await selectDimension(context, dimension);
  await getRows(context).first().waitFor();
}

for (const dimension of DIMENSIONS) {
  defineScenario(`breakdown-demo-${dimension}`, {}, (context) => openDimension(context, dimension));
  defineScenario(`breakdown-one-group-${dimension}`, { bets: [COMPLETE_BET] }, (context) =>
    openDimension(context, dimension),
  );
}

// Every bet has a weekday.
for (const dimension of DIMENSIONS.filter((value) => value !== 'weekday')) {
  defineScenario(`breakdown-no-group-${dimension}`, { bets: [WIN5_BET] }, (context) =>
    openDimension(context, dimension),
  );
}

for (const [name, dimension, bets] of SCENARIOS) {
  defineScenario(`breakdown-${name}`, { bets }, (context) => openDimension(context, dimension));
}

defineScenario('breakdown-table', { bets: [...LOSING_BETS, WHOLE_DAY_BET] }, async (context) => {
  await openDimension(context, 'raceNumber');
  await centerOnScreen(getRows(context).last());
});

defineScenario('breakdown-filtered', { bets: LOSING_BETS }, async (context) => {
  await openDimension(context, 'raceNumber');
  await filterByResult(context, 'lost');
});

defineScenario('breakdown-insight', { bets: LOSING_BETS }, async (context) => {
  await openDimension(context, 'raceNumber');
  await centerOnScreen(getRows(context).first());
});

defineScenario('breakdown-no-bets', { bets: [] }, async (context) => {
  await selectDimension(context, 'raceNumber');
  await context.app.waitForText(context.t('analysis.empty.title'));
});

defineScenario('breakdown-load-failed', { faults: { betsRead: 'fail' } }, async (context) => {
  await selectDimension(context, 'raceNumber');
  await context.app.waitForText(context.t('common.loadFailed.title'));
});
