import { chromium } from '@playwright/test';

import { ICON_IMAGES, ICON_SIZE_PX } from './iconImages';
import { findChromiumPath } from '../../e2e/support/chromium';

const OUTPUT_DIRECTORY = 'assets/images';

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const [fileName, svgContent] of Object.entries(ICON_IMAGES)) {
    await page.setContent(
      `<svg width="100%" height="100%" style="position: fixed; inset: 0">${svgContent}</svg>`,
    );
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
