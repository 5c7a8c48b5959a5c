/** Runs under both presets: the platforms name their keyboard events differently. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { TextField } from './form/text-field';
import { BottomBar, Screen } from './screen';
import { ScrollContent } from './scroll-content';
import { Sheet } from './sheet';
import { showToast, ToastHost } from './toast';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function emitKeyboardEvent(type) {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return act(() => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${type}`, { endCoordinates });
    DeviceEventEmitter.emit(`keyboardDid${type}`, { endCoordinates });
  });
}

/** Reports `height` to the first view that observes its layout. */
function emitLayout(height) {
  const [view] = screen.container.queryAll((element) => element.props.onLayout);
  return fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height } } });
}

/** Sums a style property over the ancestors of the element that shows `text`. */
function sumAncestorStyle(text, property) {
  let sum = 0;
  for (let element = screen.getByText(text); element; element = element.parent) {
    sum += StyleSheet.flatten(element.props.style)?.[property] ?? 0;
  }
  return sum;
}

const renderWithInsets = (element) =>
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);

afterEach(() => emitKeyboardEvent('Hide'));

describe.each([
  [
    'a screen',
    <Screen key="screen">
      <BottomBar>
        <Text>Save</Text>
      </BottomBar>
    </Screen>,
  ],
  ['a sheet', <Sheet key="sheet" title="Edit" footer={<Text>Save</Text>} />],
])('the main action of %s', (_name, element) => {
  beforeEach(async () => {
    await renderWithInsets(element);
    await emitLayout(WINDOW_HEIGHT);
  });

  test('is above the bottom inset', () => {
    expect(sumAncestorStyle('Save', 'paddingBottom')).toBe(INSETS.bottom);
  });

  test('is directly above the keyboard', async () => {
    await emitKeyboardEvent('Show');

    expect(sumAncestorStyle('Save', 'paddingBottom')).toBe(KEYBOARD_HEIGHT + 12);
  });
});

test('a sheet dismisses the keyboard of the screen below it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await emitKeyboardEvent('Show');

  await render(<Sheet title="Edit" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a toast is above the keyboard', async () => {
  await render(<ToastHost />);
  await emitKeyboardEvent('Show');

  await act(() => showToast('Saved'));

  expect(sumAncestorStyle('Saved', 'bottom')).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test.each([
  [100, []],
  [400, [[{ y: 132 }]]],
])('a focused field at y=%d in a viewport that shrinks to 400 scrolls %j', async (top, expectedCalls) => {
  jest.mocked(View.prototype.measureLayout).mockImplementation((_view, report) => report(0, top, 300, 120));
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await render(
    <ScrollContent>
      <TextField multiline label="Note" />
    </ScrollContent>,
  );
  await emitLayout(700);
  await fireEvent(screen.getByLabelText('Note'), 'focus');

  await emitLayout(400);

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
