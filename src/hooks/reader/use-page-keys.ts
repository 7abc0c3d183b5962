import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Direction } from '@/services/reading/session';

const KEYS: Partial<Record<string, Direction>> = {
  ArrowRight: 1,
  PageDown: 1,
  ArrowLeft: -1,
  PageUp: -1,
};

/** In a browser, the arrow keys turn the page while `active`. */
export function usePageKeys(turn: (direction: Direction) => void, active: boolean): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent(({ key, altKey, ctrlKey, metaKey }: KeyboardEvent) => {
    const direction = KEYS[key];
    if (direction && !altKey && !ctrlKey && !metaKey) turn(direction);
  });

  useEffect(() => {
    if (!active || !focused || Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [active, focused]);
}
