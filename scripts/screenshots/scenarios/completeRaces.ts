import { BETS_WITHOUT_DISTANCE } from '../analysisHistories';
import { selectView } from '../analysisSteps';
import { defineScenario, type ScenarioContext } from '../defineScenario';

function defineCompleteRacesScenario(
  stateName: string,
  reachState: (context: ScenarioContext) => Promise<void>,
): void {
  defineScenario(
    `complete-races-${stateName}`,
    { bets: BETS_WITHOUT_DISTANCE },
    async (context) => {
      await selectView(context, 'heatmap');
      await context.app.tapControl(/no distance|距離未入力/);
      await reachState(context);
    },
  );
}

function completeRace({ app }: ScenarioContext): Promise<void> {
  return app.tapControl(/^(Dirt 1,200|ダ1200)$/);
}

function waitForLastRace({ app, t }: ScenarioContext): Promise<void> {
  return app.waitForText(
    t('entry.completeRaces.remaining', { races: t('common.raceCount', { count: 1 }) }),
  );
}

defineCompleteRacesScenario('first', ({ app, t }) =>
  app.waitForText(t('entry.completeRaces.hint')),
);

defineCompleteRacesScenario('saved', async (context) => {
  await completeRace(context);
  await waitForLastRace(context);
});

defineCompleteRacesScenario('save-failed', async (context) => {
  await context.app.setControls({ faults: { databaseWrite: 'fail' } });
  await completeRace(context);
  await context.app.waitForText(context.t('entry.race.saveFailed'));
});

defineCompleteRacesScenario('skipped', async (context) => {
  const { app, t } = context;
  await app.tapControl(t('entry.completeRaces.skip'));
  await waitForLastRace(context);
  await app.tapControl(t('entry.completeRaces.skip'));
  await app.waitForText(t('entry.completeRaces.skipped.title'));
});

defineCompleteRacesScenario('finished', async (context) => {
  await completeRace(context);
  await waitForLastRace(context);
  await completeRace(context);
  await context.app.waitForText(context.t('entry.completeRaces.finished.title'));
});
