import { ReviewRound } from '@/components/review/review-round';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/states';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import type { ScreenProps } from '@/types/navigation';

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const loaded = useStore(useAccount().words.loaded);
  return (
    <Screen>{loaded ? <ReviewRound practice={route.params?.practice} /> : <LoadingState />}</Screen>
  );
}
