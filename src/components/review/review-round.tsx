import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen';
import { Space } from '@/constants/theme';
import { useReviewRound } from '@/hooks/use-review-round';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { liveWords, practiceCards, reviewCards } from '@/utils/word-lists';

import { GradeButtons } from './grade-buttons';
import { NoCards } from './no-cards';
import { ReviewCard } from './review-card';
import { ReviewHeader } from './review-header';
import { ReviewSummary } from './review-summary';

type ReviewRoundProps = { practice?: { bookId: string | null } };

export function ReviewRound({ practice: request }: ReviewRoundProps) {
  const { t } = useTranslation('review');
  const navigation = useRootNavigation();
  const { words, sync } = useAccount();
  const live = () => liveWords(words.all.get(), words.readOnly.get());
  const round = useReviewRound(() => ({
    cards: request ? practiceCards(live(), request.bookId) : reviewCards(live(), sync.clock.now()),
    practice: request !== undefined,
  }));
  const { card, answers, total, practice, revealed } = round;
  const leave = () => navigation.goBack();

  if (total === 0) {
    return (
      <NoCards practice={practice} onPractice={() => round.drill(practiceCards(live(), null))} />
    );
  }
  return (
    <>
      <ReviewHeader
        answered={answers.length}
        total={total}
        onClose={card && answers.length > 0 ? round.endEarly : leave}
        onUndo={round.undo}
      />
      {card ? (
        <>
          <ScreenBody key={card.lemma}>
            <ReviewCard word={card} revealed={revealed} onReveal={round.reveal} />
          </ScreenBody>
          <View style={styles.actions}>
            {revealed ? (
              <GradeButtons
                schedule={card}
                practice={practice}
                onGrade={(grade) => round.grade(card, grade)}
              />
            ) : (
              <Button label={t('reveal')} onPress={round.reveal} style={styles.reveal} />
            )}
          </View>
        </>
      ) : (
        <ReviewSummary answers={answers} practice={practice} onDrill={round.drill} onDone={leave} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: Space.sm,
    minHeight: 64,
    marginHorizontal: Space.lg,
    marginTop: Space.xs,
    marginBottom: Space.lg,
  },
  reveal: { flex: 1 },
});
