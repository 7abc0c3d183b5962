import { registerRootComponent } from 'expo';

import { DevRoot } from './app/dev-root';

registerRootComponent(DevRoot);
