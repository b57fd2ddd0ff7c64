import { writeFileSync } from 'node:fs';

import { collectLicenseNotices } from './collect-notices';

const OUTPUT_PATH = 'src/screens/more/license-notices.json';

const notices = collectLicenseNotices();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
