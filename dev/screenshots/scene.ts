import type { Page } from 'playwright-core';

import type { DevServer } from '../dev-server';
import type { ApiTraffic } from './api-traffic';
import type { SignIn } from '../factories/common';

export interface SceneContext {
  page: Page;
  server: DevServer;
  traffic: ApiTraffic;
  /** Opens the app in English: signed in as `user` if given, at the deep link `path` if given. */
  openApp(user?: SignIn, path?: string): Promise<void>;
  /** Presses the visible button, tab or option whose accessible name contains `name`. */
  press(name: string | RegExp): Promise<void>;
  /** Shows more of a long screen, or as little as a short phone does. */
  setViewportHeight(height: number): Promise<void>;
  /** Waits until the screen has stopped changing and no response is due. */
  waitUntilSettled(): Promise<void>;
  /** Saves the current screen in both themes, languages and phone sizes, once `expectedText` is visible. */
  capture(name: string, expectedText: string | RegExp): Promise<void>;
}

/** Walks through the app and captures screens. Each scene creates its own data. */
export type Scene = (context: SceneContext) => Promise<void>;
