import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortsFree, assertProgramsInstalled } from './checkPrerequisites';
import { LOOPBACK_HOST } from './ports';

jest.mock('node:child_process');

test.each(['java', 'firebase'])('names %s in one line when it is missing', (missingCommand) => {
  spawnSync.mockImplementation((command) => ({ status: command === missingCommand ? null : 0 }));

  expect(assertProgramsInstalled).toThrow(new RegExp(`^.*"${missingCommand}" on PATH.*$`));
});

test('names a busy port and its server', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const { port } = server.address();

  await expect(assertPortsFree(LOOPBACK_HOST, { metro: port })).rejects.toThrow(
    `Port ${port} (metro) is in use.`,
  );
  server.close();
});
