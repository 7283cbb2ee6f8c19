import fc from 'fast-check';

import { SECOND_MS } from '../../src/constants/time';
import { createEnvironment, type Environment } from './environment';
import type { LinkOptions } from './faultyLink';
import { historyArbitrary, type HistoryStep } from './historyEvents';
import { checkFinalState, checkSends } from './invariants';
import { Simulation } from './simulation';

const DEFAULT_SEED = 1;
const HISTORY_SEED = Number(process.env.HISTORY_SEED ?? DEFAULT_SEED);
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 30);
const HISTORY_TIMEOUT_MS = 30 * SECOND_MS;

jest.setTimeout(HISTORY_COUNT * HISTORY_TIMEOUT_MS);

let environment: Environment;

beforeAll(async () => {
  environment = await createEnvironment();
});

afterAll(() => environment.backend.stop());

async function findViolations(
  history: HistoryStep[],
  linkOptions: LinkOptions = {},
) {
  const simulation = new Simulation(environment, linkOptions);
  await simulation.start();
  const violations: string[] = [];
  for (const step of history) {
    await simulation.applyStep(step);
    if (!step.isConcurrent) {
      await simulation.waitUntilIdle();
      violations.push(...(await checkSends(simulation)));
    }
  }
  await simulation.recoverFromFaults();
  return [...violations, ...(await checkFinalState(simulation))];
}

test('no history loses, repeats or misreports a send or an action', async () => {
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async history => {
      expect(await findViolations(history)).toEqual([]);
    }),
    { seed: HISTORY_SEED, numRuns: HISTORY_COUNT },
  );
});

test('the histories expose a client without idempotency keys', async () => {
  const violations: string[] = [];
  for (const history of fc.sample(historyArbitrary, {
    seed: DEFAULT_SEED,
    numRuns: 100,
  })) {
    violations.push(
      ...(await findViolations(history, { omitsIdempotencyKey: true })),
    );
    if (violations.length > 0) {
      break;
    }
  }

  expect(violations[0]).toMatch(/left a notice|overtaken/);
});
