import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useBackButton } from '@/hooks/use-back-button';

import { FOOTER_HEIGHT, HEADER_HEIGHT } from './dimensions';
import { FloatingCard } from './floating-card';

type FooterPopoverProps = { onClose(): void; children: ReactNode };

/** A card above the footer. A tap on the page closes it, and the header and footer stay usable. */
export function FooterPopover({ onClose, children }: FooterPopoverProps) {
  const { t } = useTranslation();
  useBackButton(onClose);
  return (
    <>
      <Pressable role="button" aria-label={t('close')} onPress={onClose} style={styles.backdrop} />
      <FloatingCard>{children}</FloatingCard>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: HEADER_HEIGHT, bottom: FOOTER_HEIGHT, left: 0, right: 0 },
});
