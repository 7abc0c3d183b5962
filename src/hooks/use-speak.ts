import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toast-store';

import { useServices } from './use-services';

/** Speaks Spanish, says so when there is no voice for it, and falls silent on unmounting. */
export function useSpeak(): (text: string) => Promise<void> {
  const { t } = useTranslation('lookup');
  const { speech } = useServices().device;
  const utterances = useRef(0);

  useEffect(
    () => () => {
      if (utterances.current > 0) speech.stop();
    },
    [speech],
  );

  return async (text) => {
    utterances.current += 1;
    const outcome = await speech.speak(text);
    utterances.current -= 1;
    if (outcome === 'no-voice') showToast(t('noVoice'));
  };
}
