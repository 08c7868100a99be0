/** Tracks the app's AppState listeners, which React Native's mock discards. */
import { AppState, type AppStateStatus } from 'react-native';

export const appStateListeners = new Set<(appState: AppStateStatus) => void>();

jest.mocked(AppState).addEventListener.mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});
