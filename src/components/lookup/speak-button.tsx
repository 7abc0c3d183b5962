import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useSpeak } from '@/hooks/use-speak';

type SpeakButtonProps = { text: string; outlined?: boolean };

export function SpeakButton({ text, outlined }: SpeakButtonProps) {
  const { t } = useTranslation('lookup');
  const speak = useSpeak();
  return (
    <IconButton
      icon="volume-high"
      color="accent"
      label={t('pronounce')}
      outlined={outlined}
      onPress={() => void speak(text)}
    />
  );
}
