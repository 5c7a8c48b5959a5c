/** `npm run dev`: the API with its stand-ins, then Metro. When either ends, as on Ctrl-C, so does the other. */
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { DEV_SERVER_COMMAND } from './dev-server';
import { EXPO_ENVIRONMENT } from './metro';

const METRO_PORT = '8081';

function findMissingPrerequisite(): string | undefined {
  const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import farelane, aiosmtpd']);
  if (result.error) return 'Poetry is missing. Install it: pipx install poetry';
  if (result.status !== 0) return "The server's packages are missing. Run: poetry -P server install";
}

async function main(): Promise<void> {
  const remedy = findMissingPrerequisite();
  if (remedy) {
    console.error(remedy);
    process.exit(1);
  }

  // Detached, so that Ctrl-C reaches the server once, through the handler below. A second signal aborts it.
  const api = spawn('poetry', DEV_SERVER_COMMAND, { detached: true, stdio: ['ignore', 'pipe', 'inherit'] });
  api.stdout.pipe(process.stdout);
  api.on('exit', (code) => process.exit(code));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => api.kill());
  // The server's first output says that it is ready.
  await once(api.stdout, 'data');

  console.log(`Browser preview: http://localhost:${METRO_PORT}/preview.html`);
  const metro = spawn('expo', ['start', '--port', METRO_PORT], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
  metro.on('exit', () => api.kill());
  process.on('exit', () => metro.kill());
}

void main();
