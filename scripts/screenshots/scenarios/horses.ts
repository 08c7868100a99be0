import type { ExplicitBet } from '../../../e2e/support/explicitHistory';
import { defineScenario, type ScenarioContext } from '../defineScenario';

const ALL_HORSES = Array.from({ length: 18 }, (_, index) => index + 1);

const TRIO_WHEEL: ExplicitBet = {
  betType: 'trio',
  stakeYen: 1200,
  isPending: true,
  selection: { method: 'wheel', keys: [4], keyPositions: [1], partners: [1, 8, 10, 15] },
};

function openBet({ app }: ScenarioContext): Promise<void> {
  return app.tapControl(/^(Nakayama|中山|Overseas|海外).*(Dec 27|12月27日)/);
}

/** Defines a scenario that opens the Horses screen of bet before reachState. */
function defineHorses(
  name: string,
  bet: ExplicitBet,
  reachState?: (context: ScenarioContext) => Promise<void>,
): void {
  defineScenario(name, { bets: [{ race: {}, ...bet }] }, async (context) => {
    const { app, t } = context;
    await openBet(context);
    await app.tapControl(new RegExp(`^(${t('horses.title')}|${t('horses.bracketsTitle')}):`));
    await app.waitForText(t('horses.clear'));
    await reachState?.(context);
  });
}

defineScenario('bet-form-horses', { bets: [{ race: {}, ...TRIO_WHEEL }] }, async (context) => {
  await openBet(context);
  await context.app.waitForText('6');
});

defineHorses('horses-empty', { betType: 'exacta', stakeYen: 100 });

defineHorses('horses-wheel', TRIO_WHEEL);

defineHorses('horses-cleared', TRIO_WHEEL, async ({ app, t }) => {
  await app.tapControl(t('horses.clear'));
  await app.waitForText(t('horses.useNone'));
});

defineHorses(
  'horses-unfinished',
  { betType: 'quinella', selection: { method: 'single', combinations: [[1, 3]] } },
  async ({ app, t }) => {
    await app.tapControl(t('horses.addCombination'));
    await app.tapControl(/[:：] ?5$/, 'checkbox');
    await app.waitForText(t('horses.unfinishedCombination'));
  },
);

defineHorses('horses-singles', {
  betType: 'quinella',
  stakeYen: 1000,
  selection: {
    method: 'single',
    combinations: [
      [1, 3],
      [1, 5],
      [7, 12],
    ],
  },
});

defineHorses('horses-two-keys', {
  betType: 'trifecta',
  stakeYen: 400,
  selection: { method: 'wheel', keys: [9, 2], keyPositions: [1, 3], partners: [3, 4, 5, 6] },
});

defineHorses('horses-multi', {
  betType: 'exacta',
  stakeYen: 600,
  selection: { method: 'multi', keys: [1], partners: [2, 3, 4] },
});

defineHorses('horses-formation', {
  betType: 'trifecta',
  stakeYen: 800,
  selection: {
    method: 'formation',
    groups: [
      [1, 2],
      [1, 2, 3],
      [1, 2, 3, 4],
    ],
  },
});

defineHorses('horses-brackets', {
  betType: 'bracket_quinella',
  stakeYen: 300,
  selection: { method: 'wheel', keys: [3], keyPositions: [1], partners: [1, 3, 8] },
});

defineHorses('horses-overseas', {
  race: { courseId: 'overseas' },
  selection: { method: 'single', combinations: [[22]] },
});

const FULL_BOX: ExplicitBet = {
  betType: 'trifecta',
  stakeYen: 489_600,
  selection: { method: 'box', numbers: ALL_HORSES },
};

defineHorses('horses-full-box', FULL_BOX);

defineHorses('horses-invalid-stake', FULL_BOX, async ({ page, t }) => {
  await page.getByRole('textbox', { name: t('horses.unitStake') }).fill('5000');
  await page.getByRole('alert').waitFor();
});
