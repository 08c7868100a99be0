import { fireEvent, render, screen } from '@testing-library/react-native';

import { createCsv } from '@test/csv/csvPipeline';
import { openSetting } from '@test/screens/accountActions';
import { openImport } from '@test/screens/importActions';
import { advanceTime, renderApp, renderAppWithBet } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';
import { createTestServices } from '@test/services/testServices';

import { Button } from './Button';

let timestamp = 0;

/** Touches the control with label, delayMs after the previous touch. user.press has no position. */
function tapControl(label, { delayMs = 1000, pageX = 100 } = {}) {
  timestamp += delayMs;
  const control = screen.getByLabelText(label);
  const nativeEvent = { pageX, pageY: 700, timestamp };
  fireEvent(control, 'startShouldSetResponderCapture', { nativeEvent });
  fireEvent.press(control);
}

describe('two buttons', () => {
  function renderButtons() {
    const pressedLabels = [];
    render(
      ['A', 'B'].map((label) => (
        <Button key={label} label={label} onPress={() => pressedLabels.push(label)} />
      )),
    );
    return pressedLabels;
  }

  it.each([
    { label: 'B', delayMs: 399, pageX: 119, expectedLabels: ['A'] },
    { label: 'B', delayMs: 400, pageX: 100, expectedLabels: ['A', 'B'] },
    { label: 'B', delayMs: 100, pageX: 120, expectedLabels: ['A', 'B'] },
    { label: 'A', delayMs: 100, pageX: 100, expectedLabels: ['A', 'A'] },
  ])(
    'press $expectedLabels on a tap of A at x 100, and $delayMs ms later of $label at x $pageX',
    ({ label, expectedLabels, ...touch }) => {
      const pressedLabels = renderButtons();

      tapControl('A');
      tapControl(label, touch);

      expect(pressedLabels).toEqual(expectedLabels);
    },
  );

  it('do not restart the timeout on an ignored tap', () => {
    const pressedLabels = renderButtons();

    tapControl('A');
    tapControl('B', { delayMs: 250 });
    tapControl('B', { delayMs: 250 });

    expect(pressedLabels).toEqual(['A', 'B']);
  });

  it('accept a press with no touch right after a tap', () => {
    const pressedLabels = renderButtons();

    tapControl('A');
    fireEvent.press(screen.getByLabelText('B'));

    expect(pressedLabels).toEqual(['A', 'B']);
  });
});

describe('the second tap of a double tap', () => {
  async function tapTwice(firstLabel, secondLabel) {
    await screen.findByLabelText(firstLabel);
    tapControl(firstLabel);
    await screen.findByLabelText(secondLabel);
    tapControl(secondLabel, { delayMs: 200 });
    await advanceTime(500);
  }

  it('is ignored by a button that React reuses with another label', () => {
    const importBets = jest.fn();
    render(<Button label="Continue" onPress={jest.fn()} />);

    tapControl('Continue');
    screen.rerender(<Button label="Import" onPress={importBets} />);
    tapControl('Import', { delayMs: 200 });

    expect(importBets).not.toHaveBeenCalled();
  });

  it('does not write an import', async () => {
    const services = createTestServices();
    services.clock.getTimeMs.mockReturnValue(Date.parse('2027-01-11T18:00:00+09:00'));
    await openImport(await renderApp({ services }), createCsv('2027-01-11,京都,11R,win,100,0,'));

    await tapTwice('Continue', 'Import 1 bet');

    expect(screen.getByRole('button', { name: 'Import 1 bet' })).toBeEnabled();
  });

  it('does not sign in again after Sign out', async () => {
    const { user } = await renderApp();
    await openSetting(user, 'Sign out');

    await tapTwice('Sign out', 'Continue with passkey');

    expect(screen.getByRole('button', { name: 'Continue with passkey' })).toBeEnabled();
  });

  it('does not close the sheet that has just opened', async () => {
    const { user } = await renderAppWithBet();
    await pressButton(user, /^Arima Kinen/);

    await tapTwice('Delete', 'Close');

    expect(screen.getByRole('button', { name: 'Delete bet' })).toBeOnTheScreen();
  });

  it("does not press a toast's Undo", async () => {
    const { user } = await renderAppWithBet();
    await pressButton(user, /^Arima Kinen/);
    await pressButton(user, 'Delete');

    await tapTwice('Delete bet', 'Undo');

    expect(screen.getByText('No bets yet')).toBeOnTheScreen();
  });
});
