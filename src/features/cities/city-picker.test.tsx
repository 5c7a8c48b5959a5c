import { fireEvent, screen } from '@testing-library/react-native';

import { CityPicker } from './city-picker';
import bundledCities from '../../../server/src/farelane/cities/cities.json';
import { observeReads, renderScreen } from '../../../tests/support/render-screen';

function PickerScreen() {
  return <CityPicker title="From" onSelect={jest.fn()} onClose={jest.fn()} />;
}

test('a keystroke that narrows the matches renders none of the remaining rows', async () => {
  const onRender = jest.fn();
  const cities = bundledCities.map((city) => observeReads({ ...city }, 'region', () => onRender(city.id)));
  await renderScreen(PickerScreen, { cities });
  await fireEvent.changeText(screen.getByRole('searchbox'), 'sh');
  expect(onRender).toHaveBeenCalledWith('shanghai');
  onRender.mockClear();

  await fireEvent.changeText(screen.getByRole('searchbox'), 'sha');

  expect(screen.getByText('Shanghai')).toBeVisible();
  expect(screen.queryByText('Shenzhen')).toBeNull();
  expect(onRender).not.toHaveBeenCalled();
});
