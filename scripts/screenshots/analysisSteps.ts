import { expect, type Locator } from '@playwright/test';

import type { BetResult } from '@/domain/bet';

import type { ScenarioContext } from './defineScenario';

export const VIEW_KEYS = ['profit', 'betTypes', 'efficiency', 'courses', 'heatmap'] as const;

type ViewKey = (typeof VIEW_KEYS)[number];

export async function selectView({ app, t }: ScenarioContext, viewKey: ViewKey): Promise<void> {
  await app.tapControl(t('common.tabs.Analysis'), 'tab');
  await app.tapControl(t(`analysis.views.${viewKey}`), 'tab');
}

/** Selects a view that has bets, and waits for its table. */
export async function openView(context: ScenarioContext, viewKey: ViewKey): Promise<void> {
  await selectView(context, viewKey);
  await expect(getTableHeading(context, viewKey)).toBeVisible();
}

export function getTableHeading({ page, t }: ScenarioContext, viewKey: ViewKey): Locator {
  const name =
    viewKey === 'heatmap' ? t('analysis.heatmap.distanceTable') : t(`analysis.${viewKey}.table`);
  return page.getByRole('heading', { name });
}

/** Scrolls the open view until locator is in the middle of the screen. */
export async function centerOnScreen(locator: Locator): Promise<void> {
  // This call also waits until the pager has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Selects the shared period on Home, whose menu is the same at every window width. */
export async function selectPeriod(
  { app, t }: ScenarioContext,
  optionLabel: string,
): Promise<void> {
  await app.tapControl(`${t('common.period.title')}: ${t('common.period.allTime')}`);
  await app.tapControl(optionLabel, 'radio');
}

/** Sets the result criterion of the shared filter, and closes its sheet. */
export async function filterByResult(
  { app, t }: ScenarioContext,
  result: BetResult,
): Promise<void> {
  await app.tapControl(t('filter.title'));
  await app.tapControl(`${t('filter.fields.result')}: ${t('filter.any')}`);
  await app.tapControl(t(`common.results.${result}`), 'radio');
  await app.tapControl(t('common.actions.done'));
}
