import { act, screen } from '@testing-library/react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';

import { advanceTime, renderApp } from '@test/screens/renderApp';
import { fillField, openBetForm, pressButton } from '@test/screens/userActions';

async function swipeBack() {
  await advanceTime(1000);
  const { onHandlerStateChange } = screen
    .UNSAFE_getAllByType(PanGestureHandler)
    .findLast((handler) => handler.props.enabled).props;
  for (const state of [State.ACTIVE, State.END]) {
    act(() => onHandlerStateChange({ nativeEvent: { state, translationX: 600, velocityX: 500 } }));
  }
  await advanceTime(1000);
}

async function renderBetForm() {
  const { user } = await renderApp();
  await openBetForm(user);
  return { user };
}

it('closes an unchanged form', async () => {
  await renderBetForm();

  await swipeBack();

  expect(screen.getByRole('heading', { name: 'Choose a race' })).toBeOnTheScreen();
});

describe('on a changed form', () => {
  async function swipeBackFromChangedForm() {
    const { user } = await renderBetForm();
    await fillField(user, 'Stake', '300');
    await swipeBack();
    return { user };
  }

  it('leaves the form usable, with its input, after "Keep editing"', async () => {
    const { user } = await swipeBackFromChangedForm();

    await pressButton(user, 'Keep editing');
    await pressButton(user, '+100');

    expect(screen.getByLabelText('Stake')).toHaveDisplayValue('400');
  });

  it('closes the form on "Discard"', async () => {
    const { user } = await swipeBackFromChangedForm();

    await pressButton(user, 'Discard');

    expect(await screen.findByRole('heading', { name: 'Choose a race' })).toBeOnTheScreen();
  });
});
