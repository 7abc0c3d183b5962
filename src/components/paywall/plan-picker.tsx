import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import { usePurchase } from '@/hooks/use-purchase';
import type { PurchaseOutcome } from '@/services/premium';
import type { Plan } from '@/types/billing';

import { LegalLinks } from './legal-links';
import { PlanOption } from './plan-option';

const FAILURES: PurchaseOutcome[] = ['store-failed', 'proof-rejected', 'proof-taken'];

const yearlyCost = ({ period, amount }: Plan) => (period === 'year' ? amount : amount * 12);

function percentSaved(plan: Plan, plans: Plan[]): number {
  return Math.floor(100 * (1 - yearlyCost(plan) / Math.max(...plans.map(yearlyCost))));
}

type PlanPickerProps = { plans: Plan[]; suggested: Plan };

export function PlanPicker({ plans, suggested }: PlanPickerProps) {
  const { t } = useTranslation('paywall');
  const { busy, outcome, purchase, restore } = usePurchase();
  const [chosen, setChosen] = useState(suggested);
  const price = t(`price.${chosen.period}`, { price: chosen.price });
  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label={t('plans')} style={styles.stack}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            percentSaved={percentSaved(plan, plans)}
            chosen={plan.id === chosen.id}
            onChoose={() => setChosen(plan)}
          />
        ))}
      </View>
      <AppText aria-live="polite" variant="small" color="textSecondary" centered>
        {chosen.trialDays
          ? t('terms.trial', { count: chosen.trialDays, price })
          : t('terms.paid', { price })}
      </AppText>
      {outcome && (
        <Banner
          tone={FAILURES.includes(outcome) ? 'error' : 'info'}
          message={t(`outcome.${outcome}`)}
        />
      )}
      <Button
        label={t('purchase')}
        busy={busy === 'purchase'}
        onPress={() => purchase(chosen.id)}
      />
      <Row wrap style={styles.links}>
        <Button
          compact
          variant="plain"
          label={t('restore')}
          busy={busy === 'restore'}
          onPress={restore}
        />
        <LegalLinks />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: Space.md },
  links: { justifyContent: 'space-evenly' },
});
