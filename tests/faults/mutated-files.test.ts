import { fork } from 'node:child_process';
import { once } from 'node:events';

const FIRST_SEED = Number(process.env.FUZZ_SEED ?? 1);
const FILE_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 300);
const MAX_HEAP_MEGABYTES = 256;
/** Also counts typed arrays, which are outside the heap. */
const MAX_RESIDENT_MEGABYTES = 768;
/** Detects a hang. It is far above the time of any file, so that a slow machine passes. */
const FILE_TIMEOUT_MILLISECONDS = 30_000;
const TEST_TIMEOUT_MILLISECONDS = 120_000 + 100 * FILE_COUNT;

/** A child process can be terminated in an infinite loop, and has its own heap limit. */
async function runFuzzProcess(targetName) {
  const child = fork(
    require.resolve('./fuzzing/fuzz-process'),
    [targetName, FIRST_SEED, FILE_COUNT],
    {
      execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--require', 'tsx/cjs'],
    },
  );
  const timer = setTimeout(() => child.kill('SIGKILL'), FILE_TIMEOUT_MILLISECONDS);
  let lastMessage = {};
  child.on('message', (message) => {
    lastMessage = message;
    timer.refresh();
  });
  const [exitCode, signal] = await once(child, 'close');
  clearTimeout(timer);
  if (exitCode !== 0) {
    const cause =
      signal === 'SIGKILL' ? 'timed out' : `ended with ${signal ?? `exit code ${exitCode}`}`;
    throw new Error(`The ${targetName} process ${cause} at FUZZ_SEED=${lastMessage.seed}`);
  }
  return lastMessage.summary;
}

it.each(['csv', 'backup'])(
  'accepts or refuses each mutated %s file within the memory and time limits',
  async (targetName) => {
    const summary = await runFuzzProcess(targetName);
    if (process.env.FUZZ_RUN_COUNT) console.info(targetName, summary);
    expect(summary.maxResidentMegabytes).toBeLessThan(MAX_RESIDENT_MEGABYTES);
    expect(Math.min(summary.accepted, summary.refused)).toBeGreaterThanOrEqual(
      Math.floor(FILE_COUNT / 20),
    );
  },
  TEST_TIMEOUT_MILLISECONDS,
);
