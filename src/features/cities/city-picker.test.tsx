import { fireEvent, screen } from '@testing-library/react-native';

import { CityPicker } from './city-picker';
import { BUNDLED_CITIES } from '../../../tests/support/bundled-cities';
import { observeReads, renderScreen } from '../../../tests/support/render-screen';

function PickerScreen() {
  return <CityPicker title="From" onSelect={jest.fn()} onClose={jest.fn()} />;
}

test('a keystroke that narrows the matches renders none of the remaining rows', async () => {
  const onRender = jest.fn();
  const cities = BUNDLED_CITIES.filter((city) => city.is_popular).map((city) =>
    observeReads({ ...city }, 'region', () => onRender(city.id)),
  );
  await renderScreen(PickerScreen, { cities });
  await fireEvent.changeText(screen.getByRole('searchbox'), 'sh');
  expect(onRender).toHaveBeenCalledWith('shanghai');
  onRender.mockClear();

  await fireEvent.changeText(screen.getByRole('searchbox'), 'sha');

  expect(screen.getByText('Shanghai')).toBeVisible();
  expect(screen.queryByText('Shenzhen')).toBeNull();
  expect(onRender).not.toHaveBeenCalled();
});

test('a city without an airport chooses the city of the nearest one', async () => {
  const onSelect = jest.fn();
  await renderScreen(() => <CityPicker needsAirport title="To" onSelect={onSelect} onClose={jest.fn()} />, {
    cities: BUNDLED_CITIES,
  });
  await fireEvent.changeText(screen.getByRole('searchbox'), '昆山');

  await fireEvent.press(screen.getByText('No airport. Fly via Shanghai, 41 km away'));

  expect(onSelect.mock.calls[0][0].id).toBe('shanghai');
});
