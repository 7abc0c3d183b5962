import { useEffect, useEffectEvent, useState } from 'react';

/** Runs `load` for each `key`, and again on `reload`. The value is undefined meanwhile. */
export function useLoaded<Value>(key: string, load: () => Promise<Value>) {
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState<{ request: string; value: Value }>();
  const request = `${attempt}:${key}`;
  const start = useEffectEvent(load);

  useEffect(() => {
    let wanted = true;
    void start().then((value) => wanted && setLoaded({ request, value }));
    return () => {
      wanted = false;
    };
  }, [request]);

  return {
    value: loaded?.request === request ? loaded.value : undefined,
    reload: () => setAttempt((count) => count + 1),
  };
}
