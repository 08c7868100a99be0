import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { LanguageProvider } from '@/hooks/app/useLanguage';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };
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

it('cancels when the sheet is closed', async () => {
  const { onCancel } = renderPicker();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
