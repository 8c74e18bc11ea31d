import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// The servers bind their ports seconds after they are chosen. These lie below the ephemeral range,
// so the system cannot assign one to another socket meanwhile, and none is returned twice.
let nextPort = randomInt(20_000, 32_000);

export async function isPortFree(host: string, port: number): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

async function findFreePort(): Promise<number> {
  const port = nextPort++;
  return (await isPortFree('127.0.0.1', port)) ? port : findFreePort();
}

/** Returns a distinct free loopback port for each of `names`. */
export async function findFreePorts<Name extends string>(
  names: Name[],
): Promise<Record<Name, number>> {
  const entries = await Promise.all(names.map(async (name) => [name, await findFreePort()]));
  return Object.fromEntries(entries);
}
