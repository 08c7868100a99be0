import { defineScenario, type ScenarioContext } from '../defineScenario';

const HOPEFUL_STAKES_DAY = { bets: [], now: '2026-12-26T18:00:00+09:00' };
const FEBRUARY_STAKES_DAY = { bets: [], now: '2027-02-21T12:00:00+09:00' };
const FEBRUARY_STAKES = /^(February Stakes|フェブラリーステークス), G1/;

/** Defines a scenario that starts on the race step. */
const defineRaceScenario: typeof defineScenario = (name, options, reachState) =>
  defineScenario(name, options, async (context) => {
    await context.app.tapControl(context.t('common.tabs.newBet'));
    await reachState(context);
  });

function tapTile({ app }: ScenarioContext, en: string, ja: string, number: number): Promise<void> {
  return app.tapControl(new RegExp(`^(${en} |${ja})${number}R`));
}

function openRaceForm({ app, t }: ScenarioContext): Promise<void> {
  return app.tapControl(t('entry.raceForm.addTitle'));
}

defineRaceScenario(
  'race-step-cards',
  {
    now: '2026-12-27T18:00:00+09:00',
    bets: [
      { race: '2026-hopeful-stakes' },
      { race: { date: '2026-12-26', raceNumber: 5, surface: 'turf', distanceM: 1600 } },
      { race: { date: '2026-12-26', courseId: 'hanshin', raceNumber: 7 } },
    ],
  },
  async ({ app }) => {
    await app.tapControl(/26/, 'radio');
    await app.waitForText('7R');
  },
);

defineRaceScenario(
  'race-step-fixtures',
  { bets: [], now: '2027-01-10T12:00:00+09:00' },
  ({ app }) => app.waitForText('G3?'),
);

defineRaceScenario(
  'race-step-three-meetings',
  { bets: [], now: '2026-05-03T12:00:00+09:00' },
  ({ app }) => app.waitForText('12R'),
);

defineRaceScenario(
  'race-step-own-races',
  {
    bets: [
      {
        race: {
          date: '2026-12-29',
          courseId: 'oi',
          raceNumber: null,
          surface: null,
          distanceM: null,
        },
      },
      { race: { date: '2026-12-22', courseId: 'kanazawa', raceNumber: 3, distanceM: 1400 } },
    ],
  },
  ({ app }) => app.waitForText(/^(Kanazawa|金沢)$/),
);

defineRaceScenario(
  'race-step-no-races',
  { bets: [], now: '2026-12-28T12:00:00+09:00' },
  ({ app, t }) => app.waitForText(t('entry.chooseRace.noRaces.title')),
);

defineRaceScenario(
  'race-step-out-of-range',
  { bets: [], now: '2028-01-05T12:00:00+09:00' },
  ({ app, t }) => app.waitForText(t('entry.chooseRace.outOfRange.title')),
);

defineRaceScenario('race-step-future-day', HOPEFUL_STAKES_DAY, async ({ app, page }) => {
  await app.tapControl(/27/, 'radio');
  await page.getByRole('alert').waitFor();
});

defineRaceScenario('race-step-date-picker', { bets: [] }, async ({ app, page, t }) => {
  await app.tapControl(new RegExp(`^${t('entry.chooseRace.date')}:`));
  await page.getByRole('dialog').waitFor();
});

defineRaceScenario('race-step-other-course', { bets: [] }, async ({ app, t }) => {
  await app.tapControl(t('entry.chooseRace.otherCourse'));
  await app.waitForText(t('entry.courseGroups.central'));
});

defineRaceScenario('race-step-graded-question', FEBRUARY_STAKES_DAY, async (context) => {
  await tapTile(context, 'Tokyo', '東京', 11);
  await context.app.waitForText(context.t('entry.gradedQuestion.message'));
});

defineRaceScenario('race-step-load-failed', { faults: { betsRead: 'fail' } }, ({ app, t }) =>
  app.waitForText(t('common.loadFailed.title')),
);

defineRaceScenario('race-form-empty', HOPEFUL_STAKES_DAY, async (context) => {
  await openRaceForm(context);
  await context.app.waitForText(context.t('entry.raceForm.wholeDayHint'));
});

defineRaceScenario('race-form-card', HOPEFUL_STAKES_DAY, async (context) => {
  await openRaceForm(context);
  await context.app.tapControl('9R', 'radio');
  await context.app.waitForText(context.t('common.distanceCategories.short'));
});

defineRaceScenario('race-form-error', HOPEFUL_STAKES_DAY, async (context) => {
  const { app, page, t } = context;
  await openRaceForm(context);
  await page.getByRole('textbox', { name: t('entry.raceForm.distance') }).pressSequentially('50');
  await app.tapControl(t('common.actions.continue'));
  await app.waitForText(/5,?000/);
});

defineRaceScenario('race-form-overseas', HOPEFUL_STAKES_DAY, async (context) => {
  const { app, t } = context;
  await openRaceForm(context);
  await app.tapControl(t('entry.raceForm.allCourses'));
  await app.tapControl(/^(Overseas|海外)$/, 'radio');
  await app.waitForText(t('entry.raceForm.overseasHint'));
});

defineRaceScenario('race-form-grade', HOPEFUL_STAKES_DAY, async (context) => {
  await openRaceForm(context);
  await context.app.tapControl(new RegExp(`: ${context.t('entry.raceForm.noGrade')}$`));
  await context.app.waitForText('Jpn3');
});

defineRaceScenario('race-form-already-listed', HOPEFUL_STAKES_DAY, async (context) => {
  await openRaceForm(context);
  await context.app.tapControl('11R', 'radio');
  await context.app.waitForText(context.t('entry.raceForm.alreadyListed'));
});

defineRaceScenario(
  'race-form-merge-question',
  {
    ...HOPEFUL_STAKES_DAY,
    bets: [{ race: { date: '2026-12-26' } }, { race: { date: '2026-12-26' } }],
  },
  async (context) => {
    const { app, t } = context;
    await tapTile(context, 'Nakayama', '中山', 9);
    await app.tapControl(t('entry.raceForm.editTitle'));
    await app.tapControl('11R', 'radio');
    await app.tapControl(t('entry.raceForm.save'));
    await app.waitForText(t('entry.merge.title'));
  },
);

defineRaceScenario('race-card-ordinary', HOPEFUL_STAKES_DAY, async (context) => {
  await tapTile(context, 'Nakayama', '中山', 7);
  await context.app.waitForText(context.t('entry.betForm.changeRace'));
});

defineRaceScenario('race-card-distances', FEBRUARY_STAKES_DAY, async (context) => {
  await tapTile(context, 'Tokyo', '東京', 9);
  await context.app.waitForText(context.t('entry.betForm.changeRace'));
});

defineRaceScenario('race-card-number', FEBRUARY_STAKES_DAY, async ({ app, t }) => {
  await app.tapControl(FEBRUARY_STAKES);
  await app.tapControl(t('entry.raceNumber.edit'));
  await app.waitForText(t('entry.raceNumber.save'));
});

defineRaceScenario(
  'race-card-number-bets',
  { ...FEBRUARY_STAKES_DAY, bets: [{ race: '2027-february-stakes' }] },
  async (context) => {
    const { app, t } = context;
    await tapTile(context, 'Tokyo', '東京', 11);
    await app.tapControl(t('entry.gradedQuestion.yes'));
    await app.tapControl(t('entry.raceNumber.edit'));
    await app.tapControl('10R', 'radio');
    await app.tapControl(t('entry.raceNumber.save'));
    await app.waitForText(t('entry.raceNumber.bets.title', { previousNumber: '11' }));
  },
);

defineRaceScenario(
  'race-card-number-merge',
  {
    ...FEBRUARY_STAKES_DAY,
    bets: [{ race: { date: '2027-02-21', courseId: 'tokyo', raceNumber: 10 } }],
  },
  async ({ app, t }) => {
    await app.tapControl(FEBRUARY_STAKES);
    await app.tapControl(t('entry.raceNumber.edit'));
    await app.tapControl('10R', 'radio');
    await app.waitForText(/bet on 10R|10Rの/);
  },
);

defineRaceScenario('race-card-number-failed', FEBRUARY_STAKES_DAY, async ({ app, t }) => {
  await app.tapControl(FEBRUARY_STAKES);
  await app.tapControl(t('entry.raceNumber.edit'));
  await app.setControls({ faults: { databaseWrite: 'fail' } });
  await app.tapControl(t('entry.raceNumber.save'));
  await app.waitForText(t('entry.race.saveFailed'));
});
