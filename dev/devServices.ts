import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/deviceServices';
import type { AppServices, Clock, CrashReporter } from '@/services/appServices';
import { createHttpAuthApi } from '@/services/httpAuthApi';

import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserDatabaseFiles } from './browser/databaseFiles';
import { browserFileExchange } from './browser/fileExchange';
import { browserSecureStorage } from './browser/secureStorage';
import { getDevControls } from './controls';
import { createDemoDatabaseFiles } from './demoAccount';
import { storeDemoSession } from './demoSession';
import { injectFaults } from './faults';
import { createFakePasskeyClient, type ShowChooser } from './passkeys/fakePasskeyClient';

const IS_BROWSER = Platform.OS === 'web';

/** Replaces the services whose libraries have no web build. */
const browserStandIns = {
  secureStorage: browserSecureStorage,
  databaseFiles: browserDatabaseFiles,
  fileExchange: browserFileExchange,
  DatePicker: BrowserDatePicker,
};

const adjustableClock: Clock = {
  getTimeMs() {
    const { now } = getDevControls();
    return now === undefined ? Date.now() : Date.parse(now);
  },
};

/** React already logs each error that the error boundary catches. */
const noOpCrashReporter: CrashReporter = { reportError() {}, recordScreen() {} };

/** The stand-in server runs on the computer that serves the bundle. */
function getAuthServerUrl(): string {
  const { hostname } = IS_BROWSER ? location : new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_AUTH_SERVER_PORT}`;
}

export async function createDevServices(showChooser: ShowChooser): Promise<AppServices> {
  const { authServerUrl = getAuthServerUrl(), shouldSignIn } = getDevControls();
  const deviceServices = {
    ...createDeviceServices(),
    ...(IS_BROWSER && browserStandIns),
    clock: adjustableClock,
  };
  const services = {
    ...deviceServices,
    databaseFiles: createDemoDatabaseFiles(deviceServices),
    passkeyClient: createFakePasskeyClient({ ...deviceServices, showChooser }),
    authApi: createHttpAuthApi(authServerUrl),
    crashReporter: noOpCrashReporter,
  };

  if (shouldSignIn) {
    await storeDemoSession(services);
  }
  return injectFaults(services, () => getDevControls().faults ?? {});
}
