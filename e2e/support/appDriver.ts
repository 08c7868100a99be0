import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, type FileChooser, type Page } from '@playwright/test';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/ui/doubleTap';
import { SCOPE_HEADER, type Switches } from '@dev/authServer/switches';
import type { DevControls } from '@dev/controls';

import { createExplicitHistory, type ExplicitBet } from './explicitHistory';
import { authServerUrl } from './servers';

/** The evening of the Tokyo Daishoten, two days after the Arima Kinen. */
const DEFAULT_NOW = '2026-12-29T18:00:00+09:00';

type LiveControls = Pick<DevControls, 'now' | 'faults'>;
type PickedFiles = Parameters<FileChooser['setFiles']>[0];

export interface LaunchOptions extends LiveControls {
  isSignedIn?: boolean;
  /** The bets of the demo account: a list, a generated history, or by default its sample year. */
  bets?: ExplicitBet[] | { betCount: number; seed: number };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the dev entry in page. */
export function createAppDriver(page: Page) {
  // A scope of its own keeps this page's switches from affecting tests that run in parallel.
  const scopeHeaders = { [SCOPE_HEADER]: randomUUID() };
  let previousTapTimeMs = 0;

  /** Replaces the given controls in the running app, and after every later reload. */
  async function setControls(controls: DevControls): Promise<void> {
    const script = `globalThis.hanasaDev = { ...globalThis.hanasaDev, ...${JSON.stringify(controls)} };`;
    await page.addInitScript(script);
    await page.evaluate(script);
  }

  async function launchApp({
    isSignedIn = true,
    bets,
    now = DEFAULT_NOW,
    faults,
  }: LaunchOptions = {}): Promise<void> {
    const history = Array.isArray(bets) ? createExplicitHistory(bets) : bets;
    await page.setExtraHTTPHeaders(scopeHeaders);
    await setControls({ authServerUrl, shouldSignIn: isSignedIn, history, now, faults });
    await page.goto('/');
    // A reload then launches with whatever session the app itself has left.
    await page.addInitScript('hanasaDev.shouldSignIn = false;');
  }

  async function setAuthSwitches(switches: Switches): Promise<void> {
    await page.request.put(`${authServerUrl}/switches`, {
      headers: scopeHeaders,
      data: switches,
      failOnStatusCode: true,
    });
  }

  /**
   * Taps the control with this exact name, too late to form a double tap with the previous call.
   * Of several controls, it taps the last, as a sheet's comes last.
   */
  async function tapControl(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Promise<void> {
    await sleep(Math.max(0, previousTapTimeMs + DOUBLE_TAP_TIMEOUT_MS - Date.now()));
    await page.getByRole(role, { name, exact: true }).last().tap();
    previousTapTimeMs = Date.now();
  }

  async function waitForText(text: string | RegExp): Promise<void> {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Taps the button that opens the file dialog, and picks files in it. */
  async function pickFiles(buttonName: string | RegExp, files: PickedFiles): Promise<void> {
    const fileChooser = page.waitForEvent('filechooser');
    await tapControl(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Taps the button that exports, and returns the path of the downloaded file. */
  async function downloadFile(buttonName: string | RegExp): Promise<string> {
    const download = page.waitForEvent('download');
    await tapControl(buttonName);
    return (await download).path();
  }

  return {
    launchApp,
    setControls,
    setAuthSwitches,
    tapControl,
    waitForText,
    pickFiles,
    downloadFile,
  };
}
