import type { SceneContext } from './scene';
import type { Member } from '../factories/common';

/** Opens the admin console, then presses each of `controlNames`. */
export async function openConsole(
  { openApp, press }: SceneContext,
  admin: Member,
  ...controlNames: (string | RegExp)[]
): Promise<void> {
  await openApp(admin);
  for (const name of ['Profile', 'Admin console', ...controlNames]) await press(name);
}
