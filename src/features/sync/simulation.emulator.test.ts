import { runSimulation } from './testing/runSimulation';
import { SIMULATION_SEEDS } from './testing/simulationSeeds';

describe.each(SIMULATION_SEEDS)('3 devices that make 1,000 random edits (seed %i)', (seed) => {
  let simulation;

  beforeAll(async () => {
    simulation = await runSimulation({ seed, editCount: 1_000 });
  }, 300_000);

  it('encounter dropped requests, lost responses, restarts and clock skew', () => {
    const { droppedRequest, lostResponse, restart, clockAhead } = simulation.eventCounts;
    expect(Math.min(droppedRequest, lostResponse, restart, clockAhead)).toBeGreaterThan(5);
  });

  it('end with identical state', () => {
    const [firstState, ...otherStates] = simulation.states;
    expect(otherStates).toEqual([firstState, firstState]);
  });

  it('end with the edit that has the latest updatedAt, for every record', () => {
    for (const [key, edits] of simulation.editsByKey) {
      const latestUpdatedAt = Math.max(...edits.map(({ record }) => record.updatedAt));
      const latestEdits = edits.filter(({ record }) => record.updatedAt === latestUpdatedAt);
      expect(latestEdits.map(({ record }) => record)).toContainEqual(simulation.states[0][key]);
    }
  });

  it('never end with a version that another edit was made on', () => {
    for (const [key, edits] of simulation.editsByKey) {
      expect(edits.map(({ baseRecord }) => baseRecord)).not.toContainEqual(
        simulation.states[0][key],
      );
    }
  });
});
