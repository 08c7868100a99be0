import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { LanguageProvider } from '@/hooks/app/useLanguage';
import { renderAppWithBet } from '@test/screens/renderApp';
import { pressButton, selectPeriod } from '@test/screens/userActions';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  render(
    <IosDatePicker title="Race date" date="2026-12-27" maximumDate="2027-01-09" {...callbacks} />,
    { wrapper: LanguageProvider },
  );
  return { ...callbacks, calendar: screen.getByLabelText('Race date') };
}

it('shows the calendar with local midnight of date and maximumDate', () => {
  const { calendar } = renderPicker();

  expect(calendar.props).toMatchObject({
    value: new Date(2026, 11, 27),
    maximumDate: new Date(2027, 0, 9),
  });
});

it('selects nothing before Done', () => {
  const { calendar, onSelect } = renderPicker();

  fireEvent(calendar, 'valueChange', {}, new Date(2026, 10, 27));

  expect(onSelect).not.toHaveBeenCalled();
});

it.each([0, 23])('selects the local date of a value at hour %d on Done', async (hour) => {
  const { calendar, onSelect } = renderPicker();

  fireEvent(calendar, 'valueChange', {}, new Date(2026, 11, 20, hour));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith('2026-12-20');
});

it('closes on a press of the backdrop', async () => {
  const { onClose } = renderPicker();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('in the custom range sheet', () => {
  async function openStartCalendar() {
    const { user, services } = await renderAppWithBet();
    services.DatePicker = IosDatePicker;
    await selectPeriod(user, 'Custom range');
    await pressButton(user, /^From:/);
    return { user, calendar: screen.getByLabelText('From') };
  }

  it('presents no second modal', async () => {
    await openStartCalendar();

    expect(screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible)).toHaveLength(1);
  });

  it('selects a date with no confirmation', async () => {
    const { calendar } = await openStartCalendar();

    fireEvent(calendar, 'valueChange', {}, new Date(2026, 11, 20));

    expect(screen.getByRole('button', { name: /^From:.*Dec.* 20/ })).toBeOnTheScreen();
  });

  it('collapses on a second press of its field', async () => {
    const { user, calendar } = await openStartCalendar();

    await pressButton(user, /^From:/);

    expect(calendar).not.toBeOnTheScreen();
  });
});
