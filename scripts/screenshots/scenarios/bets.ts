import type { CriterionField } from '@/domain/filterCriteria';

import type { ExplicitBet } from '../../../e2e/support/explicitHistory';
import { centerOnScreen, filterByResult } from '../analysisSteps';
import { defineBetsScenario } from '../defineBetsScenario';
import { defineScenario, type ScenarioContext } from '../defineScenario';

const HISTORY = { bets: { betCount: 300, seed: 1 } };

const REFUNDED_BET: ExplicitBet = { stakeYen: 0, refundYen: 1000 };

const SEVEN_DIGIT_BETS: ExplicitBet[] = [
  { race: { date: '2026-12-05' }, stakeYen: 9900 },
  { race: { date: '2026-12-06' }, stakeYen: 888_800 },
  { race: { date: '2026-12-12' }, stakeYen: 1000, payoutYen: 89_880 },
  { race: { date: '2026-12-19' }, stakeYen: 8_880_000 },
  { race: { date: '2026-12-20' }, stakeYen: 1000, payoutYen: 88_880_000 },
  { ...REFUNDED_BET, race: '2026-hopeful-stakes' },
  { stakeYen: 10_000_000, payoutYen: 1_000_000_000 },
];

async function searchBets({ app, page, t }: ScenarioContext, searchText: string): Promise<void> {
  await app.tapControl(t('bets.search.open'));
  await page.getByRole('searchbox').pressSequentially(searchText);
}

async function openCriterion({ app, t }: ScenarioContext, field: CriterionField): Promise<void> {
  await app.tapControl(`${t(`filter.fields.${field}`)}: ${t('filter.any')}`);
}

async function selectCriteria(context: ScenarioContext): Promise<void> {
  const { app, t } = context;
  await app.tapControl(t('filter.title'));
  for (const [field, label] of [
    ['result', t('common.results.lost')],
    ['organiser', t('common.organisers.central')],
    ['surface', t('common.surfaces.turf')],
  ] as const) {
    await openCriterion(context, field);
    await app.tapControl(label, 'radio');
  }
}

async function selectThisMonth({ app, t }: ScenarioContext): Promise<void> {
  await app.tapControl(new RegExp(`^${t('common.period.title')}:`));
  await app.tapControl(t('common.period.thisMonth'), 'radio');
}

async function openCalendar({ app, t }: ScenarioContext): Promise<void> {
  await app.tapControl(t('bets.calendar.title'), 'switch');
  await app.waitForText(t('bets.calendar.addBet'));
}

async function openTrioBets({ app, page, t }: ScenarioContext): Promise<void> {
  await app.tapControl(t('common.tabs.Analysis'), 'tab');
  await app.tapControl(t('analysis.views.betTypes'), 'tab');
  await app.tapControl(new RegExp(`^${t('common.betTypes.trio')}[,、]`));
  await page.getByRole('button', { name: t('common.actions.back') }).waitFor();
}

defineBetsScenario('bets-bet-type-sheet', HISTORY, async ({ app, t }) => {
  await app.tapControl(new RegExp(`^${t('common.figures.betType')}:`));
  await app.waitForText(t('common.betTypes.bracket_exacta'));
});

defineBetsScenario('bets-search', HISTORY, async (context) => {
  await searchBets(context, context.language === 'ja' ? '中山 11R' : 'Nakayama 11R');
  await context.page.getByText('300', { exact: true }).waitFor({ state: 'hidden' });
});

defineBetsScenario('bets-no-match', { bets: [{}] }, async (context) => {
  await searchBets(context, context.language === 'ja' ? '凱旋門賞' : 'Melbourne Cup');
  await context.app.waitForText(context.t('bets.noMatch.title'));
});

defineBetsScenario('bets-no-filter-match', { bets: [{}] }, async (context) => {
  await selectThisMonth(context);
  await filterByResult(context, 'hit');
  await context.app.waitForText(context.t('bets.noMatch.title'));
});

defineBetsScenario('bets-only-refunds', { bets: [REFUNDED_BET] }, ({ app, t }) =>
  app.waitForText(t('common.figures.hitRate')),
);

defineBetsScenario(
  'bets-win5',
  {
    bets: [{}, { betType: 'win5', race: { courseId: 'other', raceNumber: null }, stakeYen: 2400 }],
  },
  ({ app }) => app.waitForText('WIN5'),
);

defineBetsScenario('bets-filter-sheet', { bets: [{}] }, selectCriteria);

defineBetsScenario('bets-filter-courses', { bets: [{}] }, async (context) => {
  await context.app.tapControl(context.t('filter.title'));
  await openCriterion(context, 'courseId');
  await context.page.getByRole('radio', { checked: true }).waitFor();
});

defineBetsScenario('bets-filtered', HISTORY, async (context) => {
  const { app, t } = context;
  await selectThisMonth(context);
  await app.tapControl(t('filter.previous.month'));
  await selectCriteria(context);
  await app.tapControl(t('common.actions.done'));
  await app.waitForText(t('common.figures.hitRate'));
});

defineBetsScenario('bets-calendar', {}, openCalendar);

defineBetsScenario('bets-calendar-empty-month', { bets: [{}] }, async (context) => {
  const { app, t } = context;
  await openCalendar(context);
  await app.tapControl(t('filter.previous.month'));
  await app.waitForText(t('bets.calendar.noBets'));
});

defineBetsScenario('bets-calendar-no-match', { bets: [{}] }, async (context) => {
  await filterByResult(context, 'hit');
  await openCalendar(context);
  await centerOnScreen(context.page.getByText(context.t('bets.calendar.noMatch')));
});

defineBetsScenario('bets-calendar-seven-digits', { bets: SEVEN_DIGIT_BETS }, openCalendar);

defineScenario('bets-drill-down', HISTORY, openTrioBets);

defineScenario('bets-drill-down-empty', { bets: [{ betType: 'trio' }] }, async (context) => {
  const { app, page, t } = context;
  await openTrioBets(context);
  await page.getByRole('button', { name: /^(Arima Kinen|有馬記念)/ }).tap();
  await app.tapControl(t('common.betTypes.win'), 'radio');
  await app.tapControl(t('common.actions.save'));
  await app.waitForText(t('bets.noMatch.drillDownMessage'));
});

defineScenario('period-month-in-analysis', { bets: [{}] }, async (context) => {
  const { app, page, t } = context;
  await selectThisMonth(context);
  await app.tapControl(t('common.tabs.Analysis'), 'tab');
  await page.getByRole('tab', { name: t('analysis.views.betTypes') }).waitFor();
});
