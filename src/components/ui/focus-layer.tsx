import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';

import { getLastActivatedControl, moveAccessibilityFocus } from '@/utils/accessibility-focus';

type FocusLayerProps = ViewProps & { covered: boolean };

/**
 * Content that a sheet can cover. While `covered`, screen readers and keyboards cannot reach it.
 * Afterwards, the focus returns to the control that opened the sheet.
 */
export function FocusLayer({ covered, ...rest }: FocusLayerProps) {
  useEffect(() => {
    if (!covered) return;
    const opener = getLastActivatedControl();
    return () => moveAccessibilityFocus(opener);
  }, [covered]);

  const unreachable = { 'aria-hidden': covered, inert: covered };
  return <View collapsable={false} {...unreachable} {...rest} />;
}
