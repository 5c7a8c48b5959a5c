/** Renders one screen on cached query data, without a server. */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';

import { DeviceContext } from '@/device/device';
import { ProfileContext } from '@/session/profile-context';

import { createTestPhone } from './test-phone';

const Stack = createNativeStackNavigator();

/** `dataByResource` maps the first element of a query key to the data of every query that has it. */
export async function renderScreen(component, dataByResource, params = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const [resource, initialData] of Object.entries(dataByResource)) {
    queryClient.setQueryDefaults([resource], { initialData });
  }
  await render(
    <DeviceContext value={createTestPhone().device}>
      <QueryClientProvider client={queryClient}>
        <ProfileContext value={{ id: 'user-1', role: 'traveller' }}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Screen" component={component} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
        </ProfileContext>
      </QueryClientProvider>
    </DeviceContext>,
  );
  // A FlashList mounts the rows beyond its viewport in the next frame.
  await act(() => new Promise(requestAnimationFrame));
}

/** Calls `onRead` at each read of `object[key]`. A key that only one component reads counts its renders. */
export function observeReads(object, key, onRead) {
  const value = object[key];
  return Object.defineProperty(object, key, {
    get() {
      onRead();
      return value;
    },
  });
}
