import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { useCardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { Plan } from '@/types/billing';

type PlanOptionProps = { plan: Plan; percentSaved: number; chosen: boolean; onChoose(): void };

export function PlanOption({ plan, percentSaved, chosen, onChoose }: PlanOptionProps) {
  const { t } = useTranslation('paywall');
  const palette = usePalette();
  const card = useCardStyle();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[
        card,
        styles.option,
        chosen && { borderColor: palette.accent, backgroundColor: palette.tint },
      ]}>
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={chosen ? 'accent' : 'textSecondary'}
      />
      <Fill style={styles.text}>
        <Row wrap gap="xs" style={styles.line}>
          <AppText variant="heading">{t(`plan.${plan.period}`)}</AppText>
          <AppText variant="strong">{t(`price.${plan.period}`, { price: plan.price })}</AppText>
        </Row>
        <Row wrap gap="xs" style={styles.line}>
          <AppText variant="small" color="textSecondary">
            {plan.trialDays ? t('trial', { count: plan.trialDays }) : t('noTrial')}
          </AppText>
          {percentSaved > 0 && (
            <Badge tone="notice" label={t('saving', { percent: percentSaved })} />
          )}
        </Row>
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.md,
  },
  text: { gap: Space.xs },
  line: { justifyContent: 'space-between' },
});
