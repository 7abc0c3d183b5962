import { runMain } from '../lifecycle';
import { openContext } from '../open-context';
import { parseSettings, workerSettingsSchema } from '../settings';
import { startWorker } from '../worker';

runMain(async () => startWorker(await openContext(parseSettings(workerSettingsSchema))));
