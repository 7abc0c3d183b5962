import { CheckResult } from '@/components/tutor/check-result';
import { CheckRound } from '@/components/tutor/check-round';
import { Screen } from '@/components/ui/screen';
import { useVocabularyCheck } from '@/hooks/tutor/use-vocabulary-check';

export function VocabularyCheckScreen() {
  const check = useVocabularyCheck();
  return (
    <Screen>
      {check.result ? (
        <CheckResult result={check.result} onRestart={check.restart} />
      ) : (
        <CheckRound check={check} />
      )}
    </Screen>
  );
}
