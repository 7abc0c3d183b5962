import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { Narrator } from '@/services/listen/narrator';
import { showToast } from '@/stores/toast-store';

import { useGate } from '../use-gate';

/** Pauses narration when the page is no longer visible, and reports its errors to the user. */
export function useNarrationLifecycle(narrator: Narrator): void {
  const { t } = useTranslation(['reader', 'lookup']);
  const gate = useGate();
  const isFocused = useIsFocused();

  const handleError = useEffectEvent(async () => {
    const reason = narrator.lastError.get()?.reason;
    if (reason === 'needs-account') {
      if (await gate.requireAccount('read-on')) narrator.play();
    } else if (reason === 'no-voice') {
      showToast(t('lookup:noVoice'));
    } else if (reason) {
      showToast(t(`problem.${reason}.message`));
    }
  });

  useEffect(() => narrator.lastError.subscribe(() => void handleError()), [narrator]);

  useEffect(() => {
    if (!isFocused) narrator.pause();
  }, [narrator, isFocused]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') narrator.pause();
    });
    return () => subscription.remove();
  }, [narrator]);
}
