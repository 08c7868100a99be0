import { act } from '@testing-library/react-native';

import { appStateListeners } from '@test/setup/appState';

import { advanceTime } from './renderApp';

export async function returnToForeground(): Promise<void> {
  await act(async () => [...appStateListeners].forEach((listener) => listener('active')));
  await advanceTime(0);
}
