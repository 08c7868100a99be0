/** Removes work that React and React Native repeat for every element under Jest. */
import React from 'react';

// React's development build captures a stack trace for each element while this counter is low. The
// traces only add the owner's location to a warning.
Object.defineProperty(
  Reflect.get(React, '__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE'),
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set: () => undefined },
);

// React reads this for every component, and the preset's jest.fn would retain each call.
performance.now = Date.now;

// Each export of React Native is a getter that runs Jest's module resolution on every read.
const reactNative = jest.requireActual<Record<string, unknown>>('react-native');
for (const name of ['Animated', 'Platform', 'Pressable', 'StyleSheet', 'Text', 'View']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}
