import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Direction } from '@/services/reading/session';

import type { ReaderActions } from './use-reader-actions';

const TURNS: Partial<Record<string, Direction>> = {
  ArrowRight: 1,
  PageDown: 1,
  ArrowLeft: -1,
  PageUp: -1,
};

/** In a browser, while `active`, the arrow keys turn the page and Escape clears it. */
export function usePageKeys(actions: ReaderActions, active: boolean): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent(({ key, altKey, ctrlKey, metaKey }: KeyboardEvent) => {
    const direction = TURNS[key];
    if (direction && !altKey && !ctrlKey && !metaKey) actions.turn(direction);
    if (key === 'Escape') actions.close();
  });

  useEffect(() => {
    if (!active || !focused || Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [active, focused]);
}
