import type { ExplicitBet } from '../../../e2e/support/explicitHistory';
import { defineScenario, type ScenarioContext } from '../defineScenario';

const NOW = '2027-01-10T15:00:00+09:00';
const NINTH_RACE = { date: '2027-01-10', raceNumber: 9 };
const GRADED_RACE = '2027-fairy-stakes';

const PENDING_BETS: ExplicitBet[] = [
  {
    race: NINTH_RACE,
    betType: 'trio',
    stakeYen: 1200,
    selection: { method: 'wheel', keys: [4], keyPositions: [1], partners: [1, 8, 10, 15] },
  },
  { race: NINTH_RACE, stakeYen: 500, selection: { method: 'single', combinations: [[4]] } },
  { race: GRADED_RACE, betType: 'place', stakeYen: 1000, note: 'パドック良し' },
  {
    race: GRADED_RACE,
    betType: 'exacta',
    selection: { method: 'single', combinations: [[7, 3]] },
  },
  {
    race: GRADED_RACE,
    betType: 'quinella',
    stakeYen: 900,
    selection: { method: 'box', numbers: [3, 7, 12] },
  },
];

const RACE_DAY_BETS: ExplicitBet[] = [
  { race: '2027-nakayama-kimpai', stakeYen: 24_000, payoutYen: 19_200 },
  ...PENDING_BETS.map((bet) => ({ ...bet, isPending: true })),
  {
    race: { ...NINTH_RACE, courseId: 'kyoto', raceNumber: 7 },
    betType: 'quinella_place',
    stakeYen: 200,
    refundYen: 400,
    payoutYen: 900,
    selection: { method: 'box', numbers: [2, 6, 13] },
  },
  {
    race: { ...NINTH_RACE, courseId: 'kyoto', raceNumber: 7 },
    stakeYen: 0,
    refundYen: 700,
    selection: { method: 'single', combinations: [[13]] },
  },
];
const RACE_DAY = { now: NOW, bets: RACE_DAY_BETS };

async function openResults({ app, t }: ScenarioContext): Promise<void> {
  await app.tapControl(new RegExp(`^${t('home.pending.title', { count: PENDING_BETS.length })}`));
  await app.waitForText(t('results.allLost'));
}

async function typeFirstPayout(context: ScenarioContext, text: string): Promise<void> {
  await openResults(context);
  const field = context.page.getByPlaceholder(context.t('results.payoutPlaceholder')).first();
  await field.pressSequentially(text);
  await field.blur();
}

async function settleAll({ page }: ScenarioContext): Promise<void> {
  await page.getByRole('button', { name: /^(Settle all|5件を|すべて確定)/ }).tap();
}

async function openBudget({ app, t }: ScenarioContext): Promise<void> {
  await app.tapControl(t('common.tabs.Settings'), 'tab');
  await app.tapControl(new RegExp(`^${t('budget.title')}`));
  await app.waitForText(t('budget.thisMonth'));
}

async function showBudgetOnHome(context: ScenarioContext, presetLabel: string): Promise<void> {
  const { app, t } = context;
  await openBudget(context);
  await app.tapControl(presetLabel, 'radio');
  await app.tapControl(t('common.actions.save'));
  await app.tapControl(t('common.tabs.Home'), 'tab');
  await app.waitForText(t('home.today'));
}

defineScenario('home-race-day', RACE_DAY, (context) => showBudgetOnHome(context, '50,000'));
defineScenario('home-over-budget', RACE_DAY, (context) => showBudgetOnHome(context, '10,000'));

defineScenario(
  'home-backup-reminder',
  { bets: { betCount: 120, seed: 1 } },
  async ({ page, t }) => {
    await page.getByText(t('home.backup.export')).evaluate((element) => {
      element.scrollIntoView({ block: 'center' });
    });
  },
);

defineScenario('bets-race-day', RACE_DAY, async ({ app, t }) => {
  await app.tapControl(t('common.tabs.Bets'), 'tab');
  await app.waitForText(t('common.results.refunded'));
});

defineScenario('budget-not-set', RACE_DAY, openBudget);
defineScenario('budget-edit', {}, openBudget);
defineScenario('budget-invalid', RACE_DAY, async (context) => {
  const { app, page, t } = context;
  await openBudget(context);
  await page.getByLabel(t('budget.fieldLabel')).pressSequentially('30050');
  await app.tapControl(t('common.actions.save'));
  await page.getByRole('alert').waitFor();
});

defineScenario('budget-save-failed', {}, async (context) => {
  const { app, t } = context;
  await openBudget(context);
  await app.setControls({ faults: { databaseWrite: 'fail' } });
  await app.tapControl(t('common.actions.save'));
  await app.waitForText(t('entry.errors.saveFailed'));
});

defineScenario('results-default', RACE_DAY, (context) => typeFirstPayout(context, '8620'));
defineScenario('results-huge-payout', RACE_DAY, (context) =>
  typeFirstPayout(context, '1000000000'),
);

defineScenario('results-invalid-payout', RACE_DAY, async (context) => {
  await typeFirstPayout(context, '8625');
  await settleAll(context);
  await context.page.getByRole('alert').waitFor();
});

defineScenario('results-race-settled', RACE_DAY, async (context) => {
  await typeFirstPayout(context, '8620');
  await context.app.tapControl(context.t('results.settleRace', { profit: '+6,920' }));
  await context.app.waitForText(context.t('common.actions.undo'));
});

defineScenario('results-failed', RACE_DAY, async (context) => {
  await typeFirstPayout(context, '8620');
  await context.app.setControls({ faults: { databaseWrite: 'fail' } });
  await settleAll(context);
  await context.app.waitForText(context.t('results.settleFailed'));
});

defineScenario('results-undo-failed', RACE_DAY, async (context) => {
  const { app, t } = context;
  await typeFirstPayout(context, '8620');
  await app.tapControl(t('results.settleRace', { profit: '+6,920' }));
  await app.waitForText(t('common.actions.undo'));
  await app.setControls({ faults: { databaseWrite: 'fail' } });
  await app.tapControl(t('common.actions.undo'));
  await app.waitForText(t('results.undoFailed'));
});

defineScenario('results-load-failed', RACE_DAY, async ({ app, t }) => {
  const pendingTitle = t('home.pending.title', { count: PENDING_BETS.length });
  await app.waitForText(pendingTitle);
  await app.setControls({ faults: { betsRead: 'fail' } });
  await app.tapControl(new RegExp(`^${pendingTitle}`));
  await app.waitForText(t('common.loadFailed.title'));
});

defineScenario('results-nothing-pending', RACE_DAY, async (context) => {
  await typeFirstPayout(context, '8620');
  await settleAll(context);
  await context.app.waitForText(context.t('results.nothingPending.title'));
});

defineScenario(
  'results-latest-only',
  { now: NOW, bets: Array<ExplicitBet>(101).fill({ race: GRADED_RACE, isPending: true }) },
  async ({ app, t }) => {
    await app.tapControl(new RegExp(`^${t('home.pending.title', { count: 101 })}`));
    await app.waitForText(t('results.latestOnly', { count: 100 }));
  },
);
