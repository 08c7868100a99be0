import Constants from 'expo-constants';

/** The version in the app configuration, as the stores show it. */
export const APP_VERSION = Constants.expoConfig?.version ?? '';
