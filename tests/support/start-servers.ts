/** Jest's global setup. Starting a server takes longer than most test files, so each worker has one. */
import { startDevServer } from '../../dev/dev-server';

export default async function startServers({ maxWorkers }) {
  const servers = await Promise.all(Array.from({ length: maxWorkers }, () => startDevServer()));
  globalThis.devServers = servers;
  process.env.TEST_SERVER_URLS = JSON.stringify(
    servers.map(({ apiUrl, controlUrl }) => ({ apiUrl, controlUrl })),
  );
}
