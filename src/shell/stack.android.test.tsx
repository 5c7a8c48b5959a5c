import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { DiscardGuard } from '@/components/form/discard-guard';
import { Sheet } from '@/components/sheet';

import { STACK_OPTIONS } from './stack-options';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

/** Renders `element` in the Form screen, above Home. */
function renderForm(element) {
  return render(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => element}</Stack.Screen>
        <Stack.Screen name="Linked">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

/** Android sends Back to the top modal's window if there is one, and otherwise to the activity. */
function pressBack() {
  const modal = screen.container.queryAll((element) => element.type === 'Modal').at(-1);
  return modal ? fireEvent(modal, 'requestClose') : act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('Back leaves an unchanged form', async () => {
  await renderForm(<DiscardGuard hasChanges={false} />);

  await pressBack();

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('Back leaves a changed form after Discard', async () => {
  await renderForm(<DiscardGuard hasChanges />);
  await pressBack();

  await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('Back closes a sheet', async () => {
  const onClose = jest.fn();
  await renderForm(<Sheet title="Edit" onClose={onClose} />);

  await pressBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Back at a sheet's discard prompt returns to its content", async () => {
  await renderForm(<Sheet hasChanges title="Edit" />);
  await pressBack();
  expect(screen.getByText('Discard your changes?')).toBeVisible();

  await pressBack();

  expect(screen.getByText('Edit')).toBeVisible();
});

test('a sheet is hidden while another screen covers its own', async () => {
  await renderForm(<Sheet title="Edit" />);

  await act(() => navigation.navigate('Linked'));

  expect(screen.queryByText('Edit', { includeHiddenElements: true })).toBeNull();
});
