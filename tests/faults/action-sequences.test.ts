import assert from 'node:assert/strict';

import fc from 'fast-check';

import { APP_ACTIONS } from './actions/app-actions';
import { CAPSULE_ACTIONS } from './actions/capsule-actions';
import { DATA_ACTIONS } from './actions/data-actions';
import { ITEM_ACTIONS } from './actions/item-actions';
import { OUTFIT_ACTIONS } from './actions/outfit-actions';
import { PACKING_ACTIONS } from './actions/packing-actions';
import { PHOTO_ACTIONS } from './actions/photo-actions';
import { UNDO_ACTIONS } from './actions/undo-actions';
import { FAULT_KINDS } from './fault-injector';
import { assertInvariants } from './invariants';
import { createRandomInput } from './random-input';
import { createSimulatedApp } from './simulated-app';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const MIN_STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 3000);
/** Each sequence has its own seed, so the seed in a failure report replays it first. */
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const MAX_SEQUENCE_LENGTH = 500;
const TIMEOUT_MILLISECONDS = 120_000 + 20 * MIN_STEP_COUNT;
const RUN_PARAMETERS = {
  numRuns: 1,
  unbiased: true,
  includeErrorInReport: true,
  // Limits the shrinking of a failing sequence, and fails one that never settles.
  interruptAfterTimeLimit: 45_000,
  markInterruptAsFailure: true,
};

/** Each action takes `(app, input)` and returns `{ status, error? }`. */
const ACTIONS = {
  ...ITEM_ACTIONS,
  ...PHOTO_ACTIONS,
  ...OUTFIT_ACTIONS,
  ...CAPSULE_ACTIONS,
  ...PACKING_ACTIONS,
  ...DATA_ACTIONS,
  ...UNDO_ACTIONS,
  ...APP_ACTIONS,
};
const DEFAULT_WEIGHT = 4;
const WEIGHTS = {
  undoLatestAction: 30,
  undoEarlierAction: 16,
  quickAddItems: 10,
  saveNewItem: 10,
  logWear: 10,
  planWear: 8,
  restartApp: 8,
  changeClock: 8,
  eraseAllData: 1,
};

const SUCCESS_STATUSES = ['committed', 'completed'];
/** `incomplete` is the failure of an action of several commits, of which some can have succeeded. */
const FAILURE_STATUSES = ['failed', 'incomplete'];
const UNCHANGED_STATUSES = ['failed', 'rejected', 'cancelled', 'unavailable'];

const faultArbitrary = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  // A commit has three or four writes. A restore has one more for each photo.
  writeIndex: fc.oneof(fc.nat(3), fc.nat(3), fc.nat(15)),
});
const stepArbitrary = fc.record({
  actionName: fc.constantFrom(
    ...Object.keys(ACTIONS).flatMap((name) => Array(WEIGHTS[name] ?? DEFAULT_WEIGHT).fill(name)),
  ),
  inputSeed: fc.nat(),
  fault: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, faultArbitrary),
});
const sequenceArbitrary = fc.array(fc.noShrink(stepArbitrary), {
  maxLength: MAX_SEQUENCE_LENGTH,
  size: 'max',
});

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
    await APP_ACTIONS.restartApp(app);
    await assertInvariants(app);
  }
  return { actionName, status, faultKind };
}

function countValues(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

it(
  'keeps every invariant through random sequences of actions and faults',
  async () => {
    const outcomes = [];
    const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
      const app = await createSimulatedApp();
      for (const step of steps) outcomes.push(await runStep(app, step));
    });
    for (let seed = FIRST_SEED; outcomes.length < MIN_STEP_COUNT; seed += 1) {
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
    // An action that never succeeds would keep every invariant and test nothing.
    const successes = outcomes.filter(({ status }) => SUCCESS_STATUSES.includes(status));
    expect(new Set(successes.map(({ actionName }) => actionName))).toEqual(
      new Set(Object.keys(ACTIONS)),
    );
  },
  TIMEOUT_MILLISECONDS,
);
