const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const prefixFeatures = (...names) => names.map((name) => `features/${name}`);

/** The paths under `src/`, from the top. A path imports only from itself and from the rows below its own. */
const LAYERS = [
  ['app.tsx', 'native'],
  ['shell'],
  prefixFeatures('notifications', 'profile'),
  prefixFeatures('home'),
  prefixFeatures('accounting', 'admin', 'approvals', 'company-orders'),
  prefixFeatures('agreements', 'billing', 'company', 'employee-import', 'integrations', 'reports'),
  prefixFeatures('audit', 'expenses'),
  prefixFeatures('checkout'),
  prefixFeatures('order-detail'),
  prefixFeatures('support', 'trips'),
  prefixFeatures('flights', 'hotels', 'meals', 'rides', 'trains'),
  prefixFeatures('travellers'),
  prefixFeatures('employees'),
  prefixFeatures('orders', 'places'),
  prefixFeatures('offers'),
  prefixFeatures('policy', 'requests'),
  prefixFeatures('auth', 'cities', 'cost-centres', 'points'),
  ['components', 'navigation'],
  ['locales'],
  ['api'],
  ['session'],
  ['device', 'lib', 'theme'],
];

const SOURCE_DIRECTORY = join(__dirname, 'src');
const sourcePaths = [
  ...readdirSync(SOURCE_DIRECTORY).filter((name) => name !== 'features'),
  ...prefixFeatures(...readdirSync(join(SOURCE_DIRECTORY, 'features'))),
];
const unlistedPath = sourcePaths.find((path) => !/(^|\/)\./.test(path) && !LAYERS.flat().includes(path));
if (unlistedPath) throw new Error(`src/${unlistedPath} is missing from LAYERS in eslint.layers.js`);

const zones = LAYERS.flatMap((row, index) =>
  row.flatMap((target) =>
    LAYERS.slice(0, index + 1)
      .flat()
      .filter((from) => from !== target)
      .map((from) => ({
        target,
        from,
        // The generated types import nothing, so every layer may use them.
        ...(from === 'api' && { except: ['schema.ts'] }),
        message: `${target} must not import ${from}. See LAYERS in eslint.layers.js.`,
      })),
  ),
);

module.exports = { 'import/no-restricted-paths': ['error', { basePath: SOURCE_DIRECTORY, zones }] };
