/** Drives the native component tree against a real server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';

import { App } from '@/app';
import { useLanguageStore } from '@/session/language';
import { CREDENTIALS_KEY } from '@/session/session';

import { abortAllRequests, resetFaults } from './node-networking';
import { createTestPhone } from './test-phone';
import { createControlClient } from '../../dev/control-client';
import type { DevServer } from '../../dev/dev-server';
import type { SignIn } from '../../dev/factories/common';

/** Returns this Jest worker's server, whose database is emptied before the file's first test. */
export function setUpServer(): DevServer {
  const urls = JSON.parse(process.env.TEST_SERVER_URLS)[Number(process.env.JEST_WORKER_ID) - 1];
  const server = { ...urls, control: createControlClient(urls.controlUrl) };
  beforeAll(() => server.control.resetState());
  beforeEach(async () => {
    // Responses arrive from a real server, at times that no `act` call can enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    resetFaults();
    await server.control.setGatewayModes({});
    await server.control.setClock(new Date());
  });
  afterAll(abortAllRequests);
  return server;
}

/** Starts the app on a new phone: signed in as `user` if given, and opened by the deep link `path` if given. */
export async function launchApp(server: DevServer, user?: SignIn, path?: string) {
  await cleanup();
  useLanguageStore.setState(useLanguageStore.getInitialState());
  await AsyncStorage.clear();
  const phone = createTestPhone(path);
  if (user) await phone.device.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(user.credentials));
  const start = () => render(<App device={phone.device} apiBaseUrl={server.apiUrl} />);
  await start();
  return {
    ...phone,
    setOnline: (isOnline: boolean) => act(() => phone.setOnline(isOnline)),
    openLink: (linkPath: string) => act(() => phone.openLink(linkPath)),
    async restart() {
      await cleanup();
      await start();
    },
  };
}

const POLL_INTERVAL_MS = 15;

/** Icons are glyphs of a private use area. Testing Library counts them in a control's name. */
const ICON_GLYPHS = '[\\s\\uE000-\\uF8FF]*';

function createNamePattern(name: string | RegExp) {
  if (typeof name !== 'string') return name;
  return new RegExp(`^${ICON_GLYPHS}${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}${ICON_GLYPHS}$`);
}

/** Like `waitFor`, but a timeout lists the visible texts instead of the whole component tree. */
function waitForElement(description: string, queryElement: () => unknown) {
  const onTimeout = () => {
    const texts = screen.queryAllByText(/\w/).map((element) => element.children.join(''));
    return new Error(`Found no ${description}. The screen shows: ${texts.join(' | ')}`);
  };
  return waitFor(() => queryElement() ?? Promise.reject(new Error(description)), {
    onTimeout,
    interval: POLL_INTERVAL_MS,
  });
}

/** While a sheet is open, the user can reach only its controls. */
export function getReachableElements() {
  const sheet = screen.container.queryAll((element) => element.type === 'Modal').at(-1);
  return sheet ? within(sheet) : screen;
}

/** Waits for an enabled control. A string must be its whole name. Of several, returns the first. */
export function findControl(name: string | RegExp) {
  const options = { name: createNamePattern(name), disabled: false };
  return waitForElement(`enabled control ${name}`, () =>
    getReachableElements()
      .queryAllByRole(/^(button|tab|radio|checkbox)$/, options)
      .at(0),
  );
}

export async function press(name: string | RegExp) {
  await fireEvent.press(await findControl(name));
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEvent.changeText(
    await waitForElement(`field ${label}`, () => getReachableElements().queryByLabelText(label)),
    text,
  );
}

export async function expectText(text: string | RegExp) {
  expect(await waitForElement(`text ${text}`, () => screen.queryAllByText(text).at(0))).toBeVisible();
}

export async function signInThroughApp(server: DevServer, email: string) {
  await typeText('Work e-mail', email);
  await press('Send code');
  await screen.findByLabelText('Six-digit code');
  await typeText('Six-digit code', await server.control.getSignInCode(email));
}

export async function chooseCity(fieldLabel: string, cityName: string) {
  await press(new RegExp(`^${fieldLabel}:`));
  await typeText(/^City, .*pinyin/, cityName);
  await press(new RegExp(`^${cityName}`));
}

export async function chooseDate(fieldLabel: string, date: string) {
  await press(new RegExp(`^${fieldLabel}:`));
  await typeText('YYYY-MM-DD', date);
  await press('Done');
}
