import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/deviceServices';
import type { AppServices } from '@/services/appServices';
import { createHttpAuthApi } from '@/services/httpAuthApi';
import { createCrashReporter } from '@/services/native/crashReporter';
import { nativePasskeyClient } from '@/services/native/passkeyClient';

import type { RuntimeSettings } from './config/settings';

// app.config.ts validated these when the app was built.
const { apiUrl, sentryDsn } = Constants.expoConfig?.extra as RuntimeSettings;

const services: AppServices = {
  crashReporter: createCrashReporter(sentryDsn),
  authApi: createHttpAuthApi(apiUrl),
  passkeyClient: nativePasskeyClient,
  ...createDeviceServices(),
};

registerRootComponent(() => createElement(App, { services }));
