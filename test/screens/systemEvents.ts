import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './renderApp';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function returnToForeground(): Promise<void> {
  await act(async () => [...appStateListeners].forEach((listener) => listener('active')));
  await advanceTime(0);
}
