import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRootNavigation } from './use-root-navigation';

/** Closes the screen once its job is done and nothing lies over it. */
export function useCloseWhen(done: boolean): void {
  const navigation = useRootNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (done && focused) navigation.goBack();
  }, [done, focused, navigation]);
}
