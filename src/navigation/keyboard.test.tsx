import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { renderAppWithBet } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

async function renderFormWithKeyboard() {
  useKeyboardState.mockImplementation((selectState) => selectState({ isVisible: true }));
  const { user } = await renderAppWithBet();
  await pressButton(user, /^Arima Kinen/);
  dismissKeyboard.mockClear();
  return { user };
}

it.each([
  { buttonName: 'Hide keyboard', occasion: 'on request' },
  { buttonName: 'Delete', occasion: 'when a sheet opens' },
  { buttonName: 'Change', occasion: 'when another screen opens' },
  { buttonName: 'Back', occasion: 'when the screen closes' },
  { buttonName: 'Save', occasion: 'after Save' },
])('dismisses the keyboard $occasion', async ({ buttonName }) => {
  const { user } = await renderFormWithKeyboard();

  await pressButton(user, buttonName);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('keeps the focused field 72 pt clear of the footer', async () => {
  await renderFormWithKeyboard();

  fireEvent(screen.getByRole('button', { name: 'Save' }), 'layout', {
    nativeEvent: { layout: { height: 76 } },
  });

  expect(screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1).props.bottomOffset).toBe(148);
});
