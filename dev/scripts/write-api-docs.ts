import { writeFile } from 'node:fs/promises';

import { API_DOCS_PATH, renderApiDocs } from './api-docs/page';

await writeFile(API_DOCS_PATH, await renderApiDocs());
