import { usePreventRemove } from '@react-navigation/native';

import { askToConfirm } from '@/stores/confirm-store';

import { useRootNavigation } from './use-root-navigation';

type Question = Parameters<typeof askToConfirm>[0];

/** While `hasUnsavedInput` is true, the screen closes only after the user confirms `question`. */
export function useConfirmLeave(hasUnsavedInput: boolean, question: Question): void {
  const navigation = useRootNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await askToConfirm(question)) navigation.dispatch(data.action);
  });
}
