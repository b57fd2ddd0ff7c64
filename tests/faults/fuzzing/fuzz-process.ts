import { promisify } from 'node:util';

import fc from 'fast-check';

import { backupTarget } from './backup-target';
import { csvTarget } from './csv-target';

// The child process of `mutated-files.test.ts`. Arguments: TARGET_NAME FIRST_SEED FILE_COUNT.

const TARGETS = { csv: csvTarget, backup: backupTarget };
const sendMessage = promisify(process.send.bind(process));

async function checkFiles({ fileArbitrary, checkFile }, firstSeed, fileCount) {
  const summary = { accepted: 0, refused: 0, maxMilliseconds: 0, slowestSeed: null };
  for (let seed = firstSeed; seed < firstSeed + fileCount; seed += 1) {
    await sendMessage({ seed });
    const bytes = await fc.sample(fileArbitrary, { seed, numRuns: 1, unbiased: true })[0];
    const startUsage = process.cpuUsage();
    summary[await checkFile(bytes)] += 1;
    const milliseconds = Math.round(process.cpuUsage(startUsage).user / 1000);
    if (milliseconds > summary.maxMilliseconds) {
      Object.assign(summary, { maxMilliseconds: milliseconds, slowestSeed: seed });
    }
  }
  const maxResidentMegabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  await sendMessage({ summary: { ...summary, maxResidentMegabytes } });
}

const [targetName, firstSeed, fileCount] = process.argv.slice(2);
void checkFiles(TARGETS[targetName], Number(firstSeed), Number(fileCount));
