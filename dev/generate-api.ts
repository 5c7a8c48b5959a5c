/** Writes the OpenAPI file and the app's API types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

function runCommand(command: string, parameters: string[], input?: string): string {
  return execFileSync(command, parameters, { encoding: 'utf8', input, maxBuffer: Infinity });
}

const document = runCommand('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.openapi']);
const types = runCommand(
  'openapi-typescript',
  ['--root-types', '--root-types-no-schema-prefix', '--default-non-nullable=false'],
  document,
);

for (const [path, content] of Object.entries({
  'server/openapi.json': document,
  'src/api/schema.ts': types,
})) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
