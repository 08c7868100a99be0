import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker() {
  const props = {
    title: 'Race date',
    date: '2026-12-27',
    maximumDate: '2027-01-09',
    onSelect: jest.fn(),
    onClose: jest.fn(),
  };
  render(<AndroidDatePicker {...props} />);
  return { props, dialogOptions: DateTimePickerAndroid.open.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

it('opens the dialog with local midnight of date and maximumDate', () => {
  const { dialogOptions } = renderPicker();

  expect(dialogOptions).toMatchObject({
    value: new Date(2026, 11, 27),
    maximumDate: new Date(2027, 0, 9),
  });
});

it.each([0, 23])('selects the local date of a result at hour %d', (hour) => {
  const { props, dialogOptions } = renderPicker();

  dialogOptions.onValueChange({}, new Date(2026, 11, 20, hour));

  expect(props.onSelect).toHaveBeenCalledWith('2026-12-20');
});

it('closes after a selection', () => {
  const { props, dialogOptions } = renderPicker();

  dialogOptions.onValueChange({}, new Date(2026, 11, 20));

  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it.each(['onDismiss', 'onError'])('closes when the dialog calls %s', (callbackName) => {
  const { props, dialogOptions } = renderPicker();

  dialogOptions[callbackName]();

  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when the parent renders again', () => {
  const { props } = renderPicker();

  screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
