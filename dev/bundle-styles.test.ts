import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { validateStyles } from './bundle-styles';

test("a bundle of the app's modules without the compiled styles is refused", () => {
  const modules = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join('src', path)));

  expect(() => validateStyles(Buffer.concat(modules), 'index.hbc')).toThrow('index.hbc lacks the styles');
});

test('a bundle with the compiled styles is accepted', () => {
  const styles = execFileSync('node_modules/.bin/tailwindcss', [], { stdio: ['ignore', 'pipe', 'ignore'] });

  expect(() => validateStyles(styles, 'index.hbc')).not.toThrow();
});
