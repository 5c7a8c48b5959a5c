import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDatePicker } from './native-date-picker';

async function renderPickerAndChangeDate(date) {
  const onSelect = jest.fn();
  await render(<IosDatePicker title="Date" value="2027-03-05" onSelect={onSelect} onClose={jest.fn()} />);
  const [picker] = screen.container.queryAll((element) => element.type === 'RNDateTimePicker');
  await fireEvent(picker, 'change', { nativeEvent: { timestamp: date.getTime() } });
  return onSelect;
}

test('Done reports the chosen calendar date', async () => {
  const onSelect = await renderPickerAndChangeDate(new Date(2027, 2, 9, 12));

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith('2027-03-09');
});

test('changing the date selects nothing until Done', async () => {
  expect(await renderPickerAndChangeDate(new Date(2027, 3, 5, 12))).not.toHaveBeenCalled();
});

test.each([
  [{ minDate: '2027-03-08' }, '2027-03-08'],
  [{ maxDate: '2027-03-01' }, '2027-03-01'],
])('Done reports the bound %j when the value is beyond it', async (bounds, expectedDate) => {
  const onSelect = jest.fn();
  await render(
    <IosDatePicker title="Date" value="2027-03-05" {...bounds} onSelect={onSelect} onClose={jest.fn()} />,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith(expectedDate);
});
