import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDatePicker } from './native-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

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
