import { expect, type Locator } from '@playwright/test';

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
