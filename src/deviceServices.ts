import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { AndroidDatePicker } from '@/components/datePicker/AndroidDatePicker';
import { IosDatePicker } from '@/components/datePicker/IosDatePicker';
import type { AppServices } from '@/services/appServices';
import { nativeDatabaseFiles } from '@/services/native/databaseFiles';
import { nativeFileExchange } from '@/services/native/fileExchange';
import { createNetworkStatus } from '@/services/native/networkStatus';
import { nativeSecureStorage } from '@/services/native/secureStorage';

export type DeviceServices = Omit<AppServices, 'passkeyClient' | 'authApi' | 'crashReporter'>;

/** Returns the native services that need no server and no setting. */
export function createDeviceServices(): DeviceServices {
  return {
    secureStorage: nativeSecureStorage,
    databaseFiles: nativeDatabaseFiles,
    fileExchange: nativeFileExchange,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    networkStatus: createNetworkStatus(),
    clock: { getTimeMs: () => Date.now() },
    createUuid: randomUUID,
  };
}
