import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toast-store';
import type { Speech } from '@/types/speech';

import { useServices } from './use-services';

/** Speaks Spanish, says so when there is no voice for it, and falls silent on unmounting. */
export function useSpeak(): Speech['speak'] {
  const { t } = useTranslation('lookup');
  const { speech } = useServices().device;
  const utterances = useRef(0);

  useEffect(
    () => () => {
      if (utterances.current > 0) speech.stop();
    },
    [speech],
  );

  return async (text, options) => {
    utterances.current += 1;
    const outcome = await speech.speak(text, options);
    utterances.current -= 1;
    if (outcome === 'no-voice') showToast(t('noVoice'));
    return outcome;
  };
}
