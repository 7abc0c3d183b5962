import { useTranslation } from 'react-i18next';

import type { ChapterList } from '@/components/tutor/chapter-words-sheet';
import type { IconName } from '@/components/ui/icon';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';

import { TextLink } from './text-link';

const ICONS: Record<ChapterList, IconName> = {
  'key-words': 'key-outline',
  'look-ups': 'gesture-tap',
};

type ChapterLinkProps = { list: ChapterList; actions: ReaderActions };

export function ChapterLink({ list, actions }: ChapterLinkProps) {
  const { t } = useTranslation('tutor');
  return (
    <TextLink
      icon={ICONS[list]}
      label={t(`${list}.link`)}
      onPress={() => actions.open({ name: list })}
    />
  );
}
