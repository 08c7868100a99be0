import type { ComponentType } from 'react';

import type { IsoDate } from '@/domain/dates';
import type { SqlConnection } from '@/domain/sqlConnection';

import type { AuthApi } from './authApi';
import type { PasskeyClient } from './passkeyClient';

/** The app's external dependencies. Each entry point passes its own implementations. */
export interface AppServices {
  passkeyClient: PasskeyClient;
  authApi: AuthApi;
  secureStorage: SecureStorage;
  databaseFiles: DatabaseFiles;
  fileExchange: FileExchange;
  DatePicker: ComponentType<DatePickerProps>;
  networkStatus: NetworkStatus;
  crashReporter: CrashReporter;
  clock: Clock;
  createUuid: () => string;
}

/** Encrypted key-value storage for the session. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

/** One SQLite file for each account. */
export interface DatabaseFiles {
  /** Opens the file of userId, creating it when it does not exist. */
  openConnection: (userId: string) => Promise<SqlConnection>;
  /** Deletes the file of userId, whose connection must be closed. A missing file is not an error. */
  deleteDatabase: (userId: string) => Promise<void>;
  /** Returns the ids of the accounts that have a file on this device. */
  listUserIds: () => Promise<string[]>;
}

export interface PickedFile {
  name: string;
  uri: string;
  sizeBytes: number;
}

export interface FileExchange {
  /** Opens the system file picker. Returns an empty array when the user cancels. */
  pickFiles: () => Promise<PickedFile[]>;
  readBytes: (file: PickedFile) => Promise<Uint8Array>;
  /** Writes text as UTF-8 and opens the share sheet. Also resolves when the user cancels. */
  shareCsv: (fileName: string, text: string) => Promise<void>;
  /** Removes the copies that pickFiles and shareCsv left in the cache. */
  clearCachedFiles: () => Promise<void>;
}

/** A date picker. It is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  date: IsoDate;
  maximumDate: IsoDate;
  /** Presents no sheet. On iOS, a Modal inside another can outlive it and block touches. */
  isInline?: boolean;
  onSelect: (date: IsoDate) => void;
  /** The picker asks to be unmounted, with or without a selection. */
  onClose: () => void;
}

export interface NetworkStatus {
  isOffline: () => Promise<boolean>;
}

export interface CrashReporter {
  /** Reports an error that the error boundary caught, which the global handler never sees. */
  reportError: (error: unknown) => void;
  /** Adds a breadcrumb with a route name. Route params are never recorded. */
  recordScreen: (routeName: string) => void;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimeMs: () => number;
}
