import { AccessibilityInfo, Platform, type HostInstance } from 'react-native';

// Neither iOS nor Android tells React Native which view has the screen reader's focus.
let lastActivatedControl: HostInstance | null = null;

/** Records `control` as the view that gets the focus back if its action opens a sheet. */
export function recordActivatedControl(control: HostInstance | null): void {
  lastActivatedControl = control;
}

export function getLastActivatedControl(): HostInstance | null {
  return lastActivatedControl;
}

/** Without `preventScroll`, focusing a sheet that is still off screen scrolls the whole app. */
function focusWebElement(element: { focus(options: { preventScroll: boolean }): void }): void {
  element.focus({ preventScroll: true });
}

/** Moves the screen reader's focus to `view`, unless it has been unmounted. */
export function moveAccessibilityFocus(view: HostInstance | null): void {
  if (!view?.isConnected) return;
  if (Platform.OS === 'web') focusWebElement(view);
  else AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
