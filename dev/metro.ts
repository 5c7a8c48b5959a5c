import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

/** Serves the preview's page. */
export const EXPO_ENVIRONMENT = { EXPO_PUBLIC_FOLDER: 'dev/public', EXPO_NO_TELEMETRY: '1' };

export interface Metro {
  url: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

function isServing(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Uses the Metro server at `METRO_URL`, or starts one on a free port with the options `startArguments`. */
export async function connectToMetro(startArguments: string[] = []): Promise<Metro> {
  if (process.env.METRO_URL) return { url: process.env.METRO_URL, stop: () => undefined };
  const port = await findFreePort();
  const child = spawn('expo', ['start', '--localhost', '--port', String(port), ...startArguments], {
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const url = `http://localhost:${port}`;
  while (!(await isServing(url))) {
    if (child.exitCode !== null) throw new Error(`Metro exited before it was ready: code=${child.exitCode}`);
    await setTimeout(500);
  }
  return { url, stop: () => child.kill() };
}
