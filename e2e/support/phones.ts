import type { Page } from '@playwright/test';

export interface Phone {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
}

/** In points: the first iPhone SE, the iPhone 15 and the iPhone 15 Pro Max. */
export const PHONES = {
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  medium: { viewport: { width: 393, height: 852 }, safeAreaInsets: { top: 59, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
} satisfies Record<string, Phone>;

export async function emulateSafeArea(page: Page, insets: Phone['safeAreaInsets']): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Enlarges text and line heights as the system text size does. SVG text keeps its size there too. */
export async function emulateTextSize(page: Page, percentage: number): Promise<void> {
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets.push(styleSheet);
  }, `body, input, textarea { text-size-adjust: ${percentage}% } svg { text-size-adjust: 100% }`);
}
