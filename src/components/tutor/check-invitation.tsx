import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Space } from '@/constants/theme';
import { useVocabulary } from '@/hooks/tutor/use-vocabulary';
import { useRootNavigation } from '@/hooks/use-root-navigation';

/** Shown until a check, or enough reading, has given an estimate. */
export function CheckInvitation() {
  const { t } = useTranslation('tutor', { keyPrefix: 'invitation' });
  const navigation = useRootNavigation();
  if (useVocabulary()?.grounded !== false) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="target"
        color="accent"
        label={t('title')}
        detail={t('detail')}
        onPress={() => navigation.navigate('VocabularyCheck')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Space.md, paddingVertical: Space.xs },
});
