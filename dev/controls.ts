import type { Faults } from './faults';
import type { SampleHistory, SampleHistoryOptions } from './sampleHistory/sampleHistory';

/** The state of the dev entry, which Playwright or a debugger console sets as `hanasaDev`. */
export interface DevControls {
  /** Replaces the address of the stand-in auth server. Read at launch. */
  authServerUrl?: string;
  /** Starts signed in to the demo account. Read at launch. */
  shouldSignIn?: boolean;
  /** Replaces the bets with which the demo account's database is created. */
  history?: SampleHistory | Omit<SampleHistoryOptions, 'today'>;
  /** The text scale that layouts see in a browser. It enlarges no text. Read at launch. */
  fontScale?: number;
  /** Fixes the clock at this ISO 8601 instant. */
  now?: string;
  faults?: Faults;
}

declare global {
  var hanasaDev: DevControls | undefined;
}

export function getDevControls(): DevControls {
  return globalThis.hanasaDev ?? {};
}
