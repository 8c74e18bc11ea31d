import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Returns a distinct free loopback port for each of `names`. */
export async function findFreePorts<Name extends string>(
  names: Name[],
): Promise<Record<Name, number>> {
  const listeners = names.map((name) => ({ name, server: createServer().listen(0, '127.0.0.1') }));
  await Promise.all(listeners.map(({ server }) => once(server, 'listening')));
  const entries = listeners.map(({ name, server }) => [
    name,
    (server.address() as AddressInfo).port,
  ]);
  await Promise.all(listeners.map(({ server }) => once(server.close(), 'close')));
  return Object.fromEntries(entries);
}
