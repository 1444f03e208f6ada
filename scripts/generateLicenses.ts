/** Writes the notices that `services/licenses.ts` loads. Runs in `postinstall`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectNotices } from './licenses/collectNotices';

const outputDirectory = path.resolve(__dirname, '../assets/generated');

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, 'licenses.json'), JSON.stringify(collectNotices()));
