/** `npm run dev`: the API with its stand-ins, and Metro. Ctrl-C stops both. */
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';

import { DEV_SERVER_COMMAND } from './dev-server';
import { EXPO_ENVIRONMENT } from './metro';

function findMissingPrerequisite(): string | undefined {
  const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import farelane, aiosmtpd']);
  if (result.error) return 'Poetry is missing. Install it: pipx install poetry';
  if (result.status !== 0) return "The server's packages are missing. Run: poetry -C server install";
}

const remedy = findMissingPrerequisite();
if (remedy) {
  console.error(remedy);
  process.exit(1);
}

console.log('Browser preview: http://localhost:8081/preview.html');
concurrently(
  [
    { name: 'api', command: `poetry ${DEV_SERVER_COMMAND.join(' ')}` },
    { name: 'metro', command: 'expo start --port 8081', env: EXPO_ENVIRONMENT },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
).result.catch(() => (process.exitCode = 1));
