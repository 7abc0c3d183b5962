import { FREE_SAVED_WORDS } from '@glosa/core/limits';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useGate } from '@/hooks/use-gate';

type ReadOnlyNoticeProps = {
  /** Opens the notice: which words it is about. */
  subject: string;
  /** How many of them the server has no room for. */
  waiting: number;
};

export function ReadOnlyNotice({ subject, waiting }: ReadOnlyNoticeProps) {
  const { t } = useTranslation('words');
  const gate = useGate();
  const sentences = [subject, t('readOnly.reason', { limit: FREE_SAVED_WORDS })];
  if (waiting > 0) sentences.push(t('readOnly.waiting', { count: waiting }));
  return (
    <Banner
      message={sentences.join(' ')}
      action={{ label: t('readOnly.unlock'), onPress: () => gate.requirePremium('words') }}
    />
  );
}
