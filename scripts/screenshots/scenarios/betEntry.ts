import { defineScenario, type ScenarioContext } from '../defineScenario';

const HOPEFUL_STAKES_DAY = { now: '2026-12-26T18:00:00+09:00', bets: [] };
const HOPEFUL_STAKES = /^(Hopeful Stakes|ホープフルステークス), G1/;
const ONE_BET = { bets: [{ race: '2026-keisei-hai-autumn-handicap', note: '4-8-10' }] };
const TWO_BETS = { bets: [{}, { payoutYen: 2500 }] };

function openRaceStep({ app, t }: ScenarioContext): Promise<void> {
  return app.tapControl(t('common.tabs.newBet'));
}

async function fillBetForm(
  context: ScenarioContext,
  stake = '1000',
  payout = '2500',
): Promise<void> {
  const { app, page, t } = context;
  await openRaceStep(context);
  await app.tapControl(HOPEFUL_STAKES);
  await page.getByRole('textbox', { name: t('common.figures.payout'), exact: true }).fill(payout);
  await page.getByRole('textbox', { name: t('common.figures.stake') }).fill(stake);
  await page.getByRole('textbox', { name: t('common.figures.stake') }).blur();
}

async function openLatestBet({ app, page, t }: ScenarioContext): Promise<void> {
  await page.getByText('→').first().tap();
  await app.waitForText(t('betForm.editTitle'));
}

async function deleteBet({ app, t }: ScenarioContext): Promise<void> {
  await app.tapControl(t('common.actions.delete'));
  await app.tapControl(t('betForm.delete.confirm'));
  await app.waitForText(t('common.actions.undo'));
}

/** Defines a scenario that runs openScreen before reachState. */
function createScenarioGroup(
  openScreen: (context: ScenarioContext) => Promise<void>,
): typeof defineScenario {
  return (name, options, reachState) =>
    defineScenario(name, options, async (context) => {
      await openScreen(context);
      await reachState(context);
    });
}

const defineBetForm = createScenarioGroup(fillBetForm);
const defineEditForm = createScenarioGroup(openLatestBet);

defineBetForm('bet-form-default', HOPEFUL_STAKES_DAY, ({ app }) => app.waitForText('250.0%'));

defineScenario('bet-form-extreme-values', HOPEFUL_STAKES_DAY, async (context) => {
  await fillBetForm(context, '10000000', '1000000000');
  await context.page.getByText('+990,000,000').scrollIntoViewIfNeeded();
});

defineScenario('bet-form-errors', HOPEFUL_STAKES_DAY, async (context) => {
  const { app, page, t } = context;
  await fillBetForm(context, '150', '155');
  await page.getByRole('textbox', { name: t('betForm.note') }).fill('3-7-12 '.repeat(30));
  await app.tapControl(t('common.actions.save'));
  await app.waitForText(t('entry.errors.amount.notAMultiple', { step: 100 }));
});

defineBetForm('bet-form-saving', HOPEFUL_STAKES_DAY, async ({ app, page, t }) => {
  await app.setControls({ faults: { databaseWrite: 'hang' } });
  await app.tapControl(t('common.actions.save'));
  await page
    .getByRole('button', { name: t('common.actions.save'), exact: true, disabled: true })
    .waitFor();
});

defineBetForm('bet-form-save-failed', HOPEFUL_STAKES_DAY, async ({ app, t }) => {
  await app.setControls({ faults: { databaseWrite: 'fail' } });
  await app.tapControl(t('common.actions.save'));
  await app.waitForText(t('entry.errors.saveFailed'));
});

defineBetForm('bet-form-add-another', HOPEFUL_STAKES_DAY, async ({ app, t }) => {
  await app.tapControl(t('betForm.saveAndAddAnother'));
  await app.waitForText(t('betForm.savedBetCount', { count: 1 }));
});

defineBetForm('bet-form-discard', HOPEFUL_STAKES_DAY, async ({ app, t }) => {
  await app.tapControl(t('common.actions.back'));
  await app.waitForText(t('entry.discard.title'));
});

defineBetForm('bets-saved-toast', HOPEFUL_STAKES_DAY, async ({ app, t }) => {
  await app.tapControl(t('common.actions.save'));
  await app.waitForText(t('betForm.savedToast'));
});

defineEditForm('bet-form-edit', ONE_BET, ({ app }) => app.waitForText('6 / 200'));

defineEditForm(
  'bet-form-edit-custom-race',
  { bets: [{ race: {}, payoutYen: 1600 }] },
  ({ page, t }) => page.getByRole('button', { name: t('entry.raceForm.editTitle') }).waitFor(),
);

defineEditForm('race-form-edit', { bets: [{ race: {} }] }, async ({ app, t }) => {
  await app.tapControl(t('entry.raceForm.editTitle'));
  await app.waitForText(t('entry.raceForm.editHint'));
});

defineEditForm('race-form-save-failed', { bets: [{ race: {} }] }, async ({ app, t }) => {
  await app.tapControl(t('entry.raceForm.editTitle'));
  await app.tapControl('8R', 'radio');
  await app.setControls({ faults: { databaseWrite: 'fail' } });
  await app.tapControl(t('entry.raceForm.save'));
  await app.waitForText(t('entry.errors.saveFailed'));
});

defineEditForm('bet-form-delete', ONE_BET, async ({ app, t }) => {
  await app.tapControl(t('common.actions.delete'));
  await app.waitForText(t('betForm.delete.title'));
});

defineEditForm('bet-form-delete-failed', ONE_BET, async ({ app, t }) => {
  await app.setControls({ faults: { databaseWrite: 'fail' } });
  await app.tapControl(t('common.actions.delete'));
  await app.tapControl(t('betForm.delete.confirm'));
  await app.waitForText(t('betForm.delete.failed'));
});

defineEditForm('home-undo-toast', TWO_BETS, deleteBet);

defineEditForm('home-bet-restored', TWO_BETS, async (context) => {
  const { app, t } = context;
  await deleteBet(context);
  await app.tapControl(t('common.actions.undo'));
  await app.waitForText(t('betForm.delete.restored'));
});

defineEditForm('home-restore-failed', TWO_BETS, async (context) => {
  const { app, t } = context;
  await deleteBet(context);
  await app.setControls({ faults: { databaseWrite: 'fail' } });
  await app.tapControl(t('common.actions.undo'));
  await app.waitForText(t('betForm.delete.restoreFailed'));
});

defineScenario('bet-form-pending', HOPEFUL_STAKES_DAY, (context) =>
  fillBetForm(context, '1000', ''),
);

defineBetForm('bet-form-win5', HOPEFUL_STAKES_DAY, async ({ app, t }) => {
  await app.tapControl(t('betForm.extraBetTypes'));
  await app.tapControl('WIN5', 'radio');
  await app.waitForText(t('betForm.win5.message'));
});

defineBetForm('bet-form-partial-refund', HOPEFUL_STAKES_DAY, async ({ app, page, t }) => {
  await app.tapControl(t('betForm.refund.add'));
  await page.getByRole('textbox', { name: t('betForm.refund.label') }).fill('400');
});

defineBetForm('bet-form-refund-error', HOPEFUL_STAKES_DAY, async ({ app, page, t }) => {
  await app.tapControl(t('betForm.refund.add'));
  await page.getByRole('textbox', { name: t('betForm.refund.label') }).fill('1100');
  await app.tapControl(t('common.actions.save'));
  await app.waitForText(t('betForm.refund.aboveStake'));
});

defineBetForm('bet-form-refunded-payout-error', HOPEFUL_STAKES_DAY, async ({ app, t }) => {
  await app.tapControl(t('betForm.refund.add'));
  await app.tapControl(t('betForm.refund.wholeStake'));
  await app.tapControl(t('common.actions.save'));
  await app.waitForText(t('betForm.refund.payoutError'));
});

// The sample year has a monthly budget.
defineBetForm('bet-form-budget', { now: HOPEFUL_STAKES_DAY.now }, ({ app }) =>
  app.waitForText('250.0%'),
);

defineEditForm('bet-form-whole-refund', ONE_BET, async ({ app, page, t }) => {
  await app.tapControl(t('betForm.refund.add'));
  await app.tapControl(t('betForm.refund.wholeStake'));
  await page.getByText(t('betForm.refund.wholeEffect')).scrollIntoViewIfNeeded();
});

defineEditForm(
  'bet-form-text-selection',
  { bets: [{ betType: 'trio', selection: { method: 'text', text: '4から人気薄へ総流し' } }] },
  ({ app, t }) => app.waitForText(t('betForm.horses.useGrid')),
);

defineEditForm(
  'bet-form-incomplete-horses',
  { bets: [{ selection: { method: 'single', combinations: [[4]] } }] },
  async ({ app, t }) => {
    await app.tapControl(t('common.betTypes.trio'), 'radio');
    await app.tapControl(t('common.actions.save'));
    await app.waitForText(t('betForm.horses.incompleteError'));
  },
);
