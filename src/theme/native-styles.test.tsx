/** The other tests ignore class names. These compile them with NativeWind, as a phone's bundle does. */
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { colorScheme, render as renderWithStyles } from 'nativewind/test';
import { processColor, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';

import tailwindConfig from '../../tailwind.config';

const COMPONENT_CLASSES =
  'bg-primary text-on-primary text-transparent font-inter font-bold text-button text-error bg-error/10';

beforeEach(() => renderWithStyles(<View className={COMPONENT_CLASSES} />, { config: tailwindConfig }));

test('a button with classes receives presses', async () => {
  const onPress = jest.fn();
  await render(<Button title="Book" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['light', 'rgba(26, 60, 94, 1)'],
  ['dark', 'rgba(78, 147, 218, 1)'],
])('a button has the primary colour of the %s theme', async (theme, backgroundColor) => {
  await render(<Button title="Book" onPress={jest.fn()} />);

  await act(() => colorScheme.set(theme));

  expect(screen.getByRole('button')).toHaveStyle({ backgroundColor });
});

test('bold text sets a weight, which the system font for Chinese also follows', async () => {
  await render(<Button title="Book" onPress={jest.fn()} />);

  expect(screen.getByText('Book')).toHaveStyle({
    fontFamily: 'Inter',
    fontWeight: '700',
    fontSize: 16,
    lineHeight: 22,
  });
});

test('text can be transparent', async () => {
  await render(<Text className="text-transparent">123456</Text>);

  expect(processColor(StyleSheet.flatten(screen.root.props.style).color)).toBe(processColor('transparent'));
});

test('a tint keeps its opacity', async () => {
  await render(<Pill tone="error" label="Failed" />);

  const { backgroundColor } = StyleSheet.flatten(screen.root.props.style);
  expect(processColor(backgroundColor)).toBe(processColor('rgba(197, 32, 44, 0.1)'));
});
