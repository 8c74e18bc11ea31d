import { findFreePorts } from './findFreePorts';

test('returns no port twice, although nothing has bound the earlier ones', async () => {
  const names = Array.from({ length: 200 }, (_, index) => `server${index}`);

  const batches = [await findFreePorts(names), await findFreePorts(names)];

  expect(new Set(batches.flatMap(Object.values)).size).toBe(400);
});
