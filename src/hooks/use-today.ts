import { MINUTE_MS } from '@glosa/core/time';

import { useFocusedStore } from './use-focused-store';
import { useAccount, useServices } from './use-services';

/** The start of today, on the phone's clock as the server corrects it. */
export function useToday(): number {
  const { device } = useServices();
  const { sync } = useAccount();
  return useFocusedStore({
    get: () => new Date(sync.clock.now()).setHours(0, 0, 0, 0),
    subscribe(check) {
      const timer = setInterval(check, MINUTE_MS);
      const stops = [
        device.onResume(check),
        sync.status.subscribe(check),
        () => clearInterval(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
  });
}
