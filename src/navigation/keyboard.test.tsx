import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { advanceTime, renderAppWithBet } from '@test/screens/renderApp';
import {
  installSoftwareKeyboard,
  isKeyboardVisible,
  showKeyboard,
} from '@test/screens/softwareKeyboard';
import { pressButton } from '@test/screens/userActions';

const HIDE_BUTTON = { name: 'Hide keyboard' };

async function renderFormWithKeyboard() {
  installSoftwareKeyboard();
  const { user } = await renderAppWithBet();
  await pressButton(user, /^Arima Kinen/);
  await advanceTime(500);
  await showKeyboard();
  await screen.findByRole('button', HIDE_BUTTON);
  return { user };
}

it('removes "Hide keyboard" once it has hidden the keyboard', async () => {
  const { user } = await renderFormWithKeyboard();

  await pressButton(user, 'Hide keyboard');

  expect(screen.queryByRole('button', HIDE_BUTTON)).not.toBeOnTheScreen();
});

it.each([
  { buttonName: 'Delete', occasion: 'when a sheet opens' },
  { buttonName: 'Change', occasion: 'when another screen opens' },
  { buttonName: 'Back', occasion: 'when the screen closes' },
  { buttonName: 'Save', occasion: 'after Save' },
])('hides the keyboard $occasion', async ({ buttonName }) => {
  const { user } = await renderFormWithKeyboard();

  await pressButton(user, buttonName);

  expect(isKeyboardVisible()).toBe(false);
});

it('hides a keyboard that opens over a sheet', async () => {
  const { user } = await renderFormWithKeyboard();
  await pressButton(user, 'Delete');

  await showKeyboard();

  expect(isKeyboardVisible()).toBe(false);
});

it('hides the keyboard when the user drags the form', async () => {
  await renderFormWithKeyboard();

  fireEvent(screen.getByLabelText('Stake'), 'scrollBeginDrag');

  expect(isKeyboardVisible()).toBe(false);
});

it('keeps the keyboard when a shortcut changes the stake', async () => {
  const { user } = await renderFormWithKeyboard();

  await pressButton(user, '+100');

  expect(isKeyboardVisible()).toBe(true);
});

it('keeps the focused field 72 pt clear of the footer', async () => {
  await renderFormWithKeyboard();

  fireEvent(screen.getByRole('button', { name: 'Save' }), 'layout', {
    nativeEvent: { layout: { height: 76 } },
  });

  expect(screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1).props.bottomOffset).toBe(148);
});
