import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDatePicker } from './native-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const props = { title: 'Date', value: '2027-03-05', onSelect: jest.fn(), onClose: jest.fn() };

beforeEach(() => jest.clearAllMocks());

test('the dialog reports the chosen calendar date', async () => {
  await render(<AndroidDatePicker {...props} />);

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 9, 12));

  expect(props.onSelect).toHaveBeenCalledWith('2027-03-09');
});

test('a re-render does not open the dialog again', async () => {
  const { rerender } = await render(<AndroidDatePicker {...props} />);

  await rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the dialog reports to the latest onSelect', async () => {
  const onSelect = jest.fn();
  const { rerender } = await render(<AndroidDatePicker {...props} />);
  await rerender(<AndroidDatePicker {...props} onSelect={onSelect} />);

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 9, 12));

  expect(onSelect).toHaveBeenCalledWith('2027-03-09');
});

test.each(['onDismiss', 'onError'])("the dialog's %s closes the picker", async (callbackName) => {
  await render(<AndroidDatePicker {...props} />);

  openDialog.mock.lastCall[0][callbackName]();

  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('unmounting dismisses the dialog', async () => {
  const { unmount } = await render(<AndroidDatePicker {...props} />);

  await unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
