import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Returns the header that shows the selected point of the visible chart. */
export function getChartHeader(page: Page): Locator {
  return page.getByRole('button', { name: /^Show [\d,]+ bets?: / });
}

/** Opens a view of Analysis, and returns its chart once it is drawn and the pager has stopped. */
export async function openChart(
  { app, page }: { app: AppDriver; page: Page },
  viewTitle: string,
  summaryPattern: RegExp,
): Promise<Locator> {
  await app.tapControl(viewTitle, 'tab');
  const chart = page.getByRole('slider', { name: summaryPattern });
  await expect(chart).not.toBeEmpty();
  await expect(chart).toBeInViewport({ ratio: 1 });
  await chart.scrollIntoViewIfNeeded();
  return chart;
}

/** Returns the centre of a label in chart, in page coordinates. */
export async function getLabelCenter(chart: Locator, text: string) {
  const box = await chart.getByText(text, { exact: true }).boundingBox();
  if (!box) {
    throw new Error(`The chart label "${text}" is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Taps chart at the x of the label xLabel and the y of the label yLabel. */
export async function tapAtLabels(chart: Locator, xLabel: string, yLabel: string): Promise<void> {
  const { x } = await getLabelCenter(chart, xLabel);
  const { y } = await getLabelCenter(chart, yLabel);
  await chart.page().touchscreen.tap(x, y);
}
