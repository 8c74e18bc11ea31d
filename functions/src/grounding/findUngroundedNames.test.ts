import { execFileSync, spawnSync } from 'node:child_process';

import cases from './testing/modelLabelledCases.json';

// The dictionaries are ES modules with top-level await, which Jest cannot load, so the cases run
// through the command.
const COMMAND_ARGUMENTS = ['run', '--silent', 'check:grounding', '--'];

describe('findUngroundedNames', () => {
  let namesById;

  beforeAll(() => {
    const casesPath = require.resolve('./testing/modelLabelledCases.json');
    const results = JSON.parse(execFileSync('npm', [...COMMAND_ARGUMENTS, casesPath]).toString());
    namesById = new Map(results.map(({ id, ungroundedNames }) => [id, ungroundedNames]));
  });

  it.each(cases.filter(({ leakedTerms }) => leakedTerms.length === 0))('passes $id', ({ id }) => {
    expect(namesById.get(id)).toEqual([]);
  });

  it.each(cases.filter(({ leakedTerms }) => leakedTerms.length > 0))(
    'flags $id',
    ({ id, leakedTerms }) => {
      expect(namesById.get(id)).toEqual(leakedTerms);
    },
  );
});

it('check:grounding exits with 1 and prints its usage when FILE is missing', () => {
  expect(spawnSync('npm', COMMAND_ARGUMENTS, { encoding: 'utf8' })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Usage'),
  });
});
