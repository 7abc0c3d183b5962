import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import type { LegalTopic } from '@/types/navigation';

import { SettingsSection } from './settings-section';

type AboutSectionProps = { topic: LegalTopic | 'content' | 'software' };

export function AboutSection({ topic }: AboutSectionProps) {
  const { t } = useTranslation('about', { keyPrefix: 'sections' });
  const { title, entries } = t(topic, { returnObjects: true });
  return (
    <SettingsSection title={title}>
      {entries.map(({ name, text }) => (
        <ListRow key={name} label={name} detail={text} />
      ))}
    </SettingsSection>
  );
}
