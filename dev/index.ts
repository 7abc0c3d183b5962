import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { closeSheetOnEscape } from './app/browser/escape-key';
import { DevRoot } from './app/dev-root';

if (Platform.OS === 'web') closeSheetOnEscape();

registerRootComponent(DevRoot);
