import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import type { Database } from '@/database/database';
import { DatabaseProvider } from '@/hooks/database/useDatabase';

import { advanceTime } from './renderApp';

const Stack = createStackNavigator();

/** Renders useHook under fake timers, in a focused screen that can read database. */
export async function renderDatabaseHook<Result, Props>(
  database: Database,
  useHook: (props: Props) => Result,
  initialProps: Props,
) {
  function FocusedScreen({ children }: PropsWithChildren) {
    return (
      <DatabaseProvider database={database}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </DatabaseProvider>
    );
  }

  jest.useFakeTimers();
  const renderResult = renderHook(useHook, { initialProps, wrapper: FocusedScreen });
  await advanceTime(1);
  return renderResult;
}
