import { readFile } from 'node:fs/promises';

import { SPLASH_STYLE } from '../../../config/baseConfig';
import { defineScenario } from '../defineScenario';

// The operating system draws the splash screen, so this page reproduces it from the same settings.
defineScenario('app-splash', { isSignedIn: false }, async ({ page }) => {
  const { backgroundColor, imageWidth } = SPLASH_STYLE;
  const imageUrl = `data:image/png;base64,${await readFile('assets/images/splash.png', 'base64')}`;
  await page.addStyleTag({
    content: `
      #root { display: none }
      body { background: ${backgroundColor} url(${imageUrl}) center / ${imageWidth}px no-repeat }`,
  });
});
