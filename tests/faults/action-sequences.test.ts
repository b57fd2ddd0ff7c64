import assert from 'node:assert/strict';

import fc from 'fast-check';

import { countValues } from '../../src/domain/collections/count-values';
import { assertInvariants } from './invariants';
import { createRandomInput } from './random-input';
import { ACTIONS, sequenceArbitrary } from './sequences';
import { createSimulatedApp } from './simulated-app';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const MIN_STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 4000);
/** The run continues for up to this many steps until every action has succeeded once. */
const MAX_EXTRA_STEP_COUNT = 10_000;
/** Each sequence has its own seed, so the seed in a failure report replays it first. */
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MILLISECONDS = 120_000 + 20 * MIN_STEP_COUNT;
const RUN_PARAMETERS = {
  numRuns: 1,
  unbiased: true,
  includeErrorInReport: true,
  // Limits the shrinking of a failing sequence, and fails one that never settles.
  interruptAfterTimeLimit: 45_000,
  markInterruptAsFailure: true,
};

const SUCCESS_STATUSES = ['committed', 'completed'];
/** `incomplete` is the failure of an action of several commits, of which some can have succeeded. */
const FAILURE_STATUSES = ['failed', 'incomplete'];
const UNCHANGED_STATUSES = ['failed', 'rejected', 'cancelled', 'unavailable'];

async function runStep(app, { actionName, inputSeed, fault }) {
  const wardrobeBefore = app.getWardrobe();
  app.faultInjector.setFault(fault);
  const { status, error } = await ACTIONS[actionName](app, createRandomInput(inputSeed, app));
  const faultKind = app.faultInjector.hasRejectedWrite() ? fault.kind : null;
  app.faultInjector.setFault(null);

  if (FAILURE_STATUSES.includes(status)) {
    assert.ok(faultKind, `${actionName} failed without an injected fault: ${error?.stack}`);
  }
  if (UNCHANGED_STATUSES.includes(status)) {
    assert.ok(
      app.getWardrobe() === wardrobeBefore,
      `${actionName} was ${status} but changed the wardrobe`,
    );
  }
  await assertInvariants(app);
  if (faultKind === 'termination') {
    await ACTIONS.restartApp(app);
    await assertInvariants(app);
  }
  return { actionName, status, faultKind };
}

/** An action that never succeeds satisfies every invariant vacuously. */
function listUntestedActions(outcomes) {
  const successes = outcomes.filter(({ status }) => SUCCESS_STATUSES.includes(status));
  const testedNames = new Set(successes.map(({ actionName }) => actionName));
  return Object.keys(ACTIONS).filter((actionName) => !testedNames.has(actionName));
}

function isRunComplete(outcomes) {
  const extraStepCount = listUntestedActions(outcomes).length > 0 ? MAX_EXTRA_STEP_COUNT : 0;
  return outcomes.length >= MIN_STEP_COUNT + extraStepCount;
}

it(
  'keeps every invariant through random sequences of actions and faults',
  async () => {
    const outcomes = [];
    const property = fc.asyncProperty(sequenceArbitrary, async (stepGroups) => {
      const app = await createSimulatedApp();
      for (const step of stepGroups.flat()) outcomes.push(await runStep(app, step));
      app.services.database.closeFile();
    });
    for (let seed = FIRST_SEED; !isRunComplete(outcomes); seed += 1) {
      await fc.assert(property, { ...RUN_PARAMETERS, seed });
    }

    if (process.env.MODEL_STEP_COUNT) {
      console.info({
        stepCount: outcomes.length,
        actionCount: Object.keys(ACTIONS).length,
        statuses: countValues(outcomes.map(({ status }) => status)),
        faults: countValues(outcomes.flatMap(({ faultKind }) => faultKind ?? [])),
      });
    }
    expect(listUntestedActions(outcomes)).toEqual([]);
  },
  TIMEOUT_MILLISECONDS,
);
