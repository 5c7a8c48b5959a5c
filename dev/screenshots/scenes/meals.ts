import { createAdmin } from '../../factories';
import type { Scene } from '../scene';
import { chooseFromPicker } from '../search-steps';

export const scenes: Record<string, Scene> = {
  async search(context) {
    const { page, server, openApp, press, capture } = context;
    const viewport = page.viewportSize() ?? { width: 390, height: 844 };
    await openApp(await createAdmin(server));
    await press(/^Meal$/);
    await chooseFromPicker(context, 'Near', 'Lujiazui');
    await press('Add a person');
    await press('Later');
    await page.setViewportSize({ ...viewport, height: 1500 });
    await capture('meals-results', 'Company pays ¥136');
    await page.setViewportSize(viewport);
    await press(/^Book Copper Cloud Hotpot/);
    await capture('meals-excess', 'Over the meal limit');
    await press('Close');
    await press(/^Time:/);
    await capture('meals-time', 'Evening');
    await server.control.setGatewayModes({ read: 'fail' });
    await press('18:30');
    await capture('meals-error', "That didn't load");
  },
};
