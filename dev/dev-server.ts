import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { type ControlClient, createControlClient } from './control-client';

export const DEV_SERVER_COMMAND = ['-C', 'server', 'run', 'python', '-m', 'dev'];

export interface DevServer {
  apiUrl: string;
  controlUrl: string;
  control: ControlClient;
  stop(): Promise<void>;
}

/** Starts a server of its own, on a throwaway database and free ports. */
export async function startDevServer({ hasDemo = false } = {}): Promise<DevServer> {
  const parameters = [...DEV_SERVER_COMMAND, '--temporary', ...(hasDemo ? [] : ['--no-demo'])];
  const child = spawn('poetry', parameters, { stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const { apiUrl, controlUrl } = JSON.parse(line) as Pick<DevServer, 'apiUrl' | 'controlUrl'>;
    const stop = async (): Promise<void> => {
      child.kill();
      await exit;
    };
    return { apiUrl, controlUrl, control: createControlClient(controlUrl), stop };
  }
  throw new Error(`The dev server exited before it was ready: code=${(await exit)[0]}`);
}
