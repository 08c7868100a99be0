import type { Config } from './config';
import type { Database } from './database/database';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimeMs: () => number;
}

/** The dependencies of the routes. */
export interface Context {
  config: Config;
  database: Database;
  clock: Clock;
}

export function getCurrentTime({ clock }: Context): Date {
  return new Date(clock.getTimeMs());
}

export function calculateExpiry({ clock }: Context, lifetimeMs: number): Date {
  return new Date(clock.getTimeMs() + lifetimeMs);
}
