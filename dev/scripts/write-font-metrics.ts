import { writeFile } from 'node:fs/promises';

import { measureFonts, METRICS_FILE } from './font-metrics';

await writeFile(METRICS_FILE, measureFonts());
