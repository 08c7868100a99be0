import type { Locator, Page } from '@playwright/test';

/** Returns the distance from the bottom of row to the top of the toast, negative when they overlap. */
export async function measureToastGap(page: Page, row: Locator): Promise<number> {
  const toastBox = await page.getByRole('alert').boundingBox();
  const rowBox = await row.boundingBox();
  return toastBox && rowBox ? toastBox.y - (rowBox.y + rowBox.height) : NaN;
}
