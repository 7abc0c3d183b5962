import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { LegalTopic } from '@/types/navigation';

const TOPICS: LegalTopic[] = ['terms', 'privacy'];

export function LegalLinks() {
  const { t } = useTranslation('about');
  const navigation = useRootNavigation();
  return TOPICS.map((topic) => (
    <Button
      key={topic}
      compact
      variant="plain"
      label={t(`legal.${topic}`)}
      onPress={() => navigation.navigate('Legal', { topic })}
    />
  ));
}
