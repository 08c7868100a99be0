import { screen } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { renderApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function isTransformed(element) {
  if (element === null) {
    return false;
  }
  return (
    StyleSheet.flatten(element.props.style)?.transform !== undefined ||
    isTransformed(element.parent)
  );
}

it.each([
  { isMotionReduced: false, isMoved: true },
  { isMotionReduced: true, isMoved: false },
])(
  'moves a new screen: $isMoved, when reduced motion is $isMotionReduced',
  async ({ isMotionReduced, isMoved }) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    const { user } = await renderApp();

    await pressButton(user, 'New bet');

    expect(isTransformed(screen.getByRole('heading', { name: 'Choose a race' }))).toBe(isMoved);
  },
);

it('opens a sheet with no animation when motion is reduced', async () => {
  useReducedMotion.mockReturnValue(true);
  const { user } = await renderApp();

  await pressButton(user, /^Period:/);

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});
