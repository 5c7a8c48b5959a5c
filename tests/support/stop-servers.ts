/** Jest's global teardown. */
export default async function stopServers() {
  await Promise.all(globalThis.devServers.map((server) => server.stop()));
}
