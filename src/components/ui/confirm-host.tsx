import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';

import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useStore } from '@/hooks/use-store';
import { confirmStore } from '@/stores/confirm-store';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';

export function ConfirmHost() {
  const { t } = useTranslation();
  const palette = usePalette();
  const question = useStore(confirmStore);
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const decline = () => question.answer(false);
  return (
    <Modal transparent statusBarTranslucent aria-label={question.title} onRequestClose={decline}>
      <ScrollView
        style={{ backgroundColor: `${palette.scrim}88` }}
        contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="title">
            {question.title}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {question.message}
          </AppText>
          <Button
            variant="danger"
            label={question.confirmLabel}
            onPress={() => question.answer(true)}
          />
          <Button label={question.cancelLabel ?? t('cancel')} onPress={decline} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: Space.xl },
  dialog: { width: '100%', maxWidth: 342, padding: 20 },
  message: { marginBottom: Space.sm },
});
