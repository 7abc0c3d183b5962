import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';

import { Root } from '@/app/root';
import { startCrashReports } from '@/device/crash-reports';
import { phone } from '@/device/phone';
import type { Device } from '@/types/device';

const build = z
  .object({ apiUrl: z.url(), sentryDsn: z.url().optional() })
  .parse(Constants.expoConfig?.extra);

const device: Device = {
  ...phone,
  apiUrl: build.apiUrl,
  // docs/releasing.md shows how to connect a store.
  billing: null,
  reportError: startCrashReports(build.sentryDsn),
};

registerRootComponent(() => createElement(Root, { device }));
