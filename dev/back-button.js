import {BackHandler} from 'react-native';

import {navigationRef} from '../lib/Navigator';

/** A dialog with edited text disables its backdrop. */
const MODAL_DISMISS_SELECTOR =
  '[data-testid$="-backdrop"]:not([aria-disabled]), [role="dialog"] [aria-label="Cancel"]';

function dismissModal() {
  const control = document.querySelector(MODAL_DISMISS_SELECTOR);
  control?.click();
  return control !== null;
}

function popScreen() {
  if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.goBack();
  }
}

/**
 * Makes the Escape key act as Android's back button, which react-native-web leaves out.
 * `dismissModal` and `popScreen` stand in for the listeners of Paper and React Navigation, which
 * subscribe only on a phone.
 */
export function bindBackButton() {
  const listeners = new Set();
  BackHandler.addEventListener = (_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  window.onkeyup = ({key}) => {
    if (key === 'Escape') {
      [popScreen, ...listeners, dismissModal].findLast((listener) =>
        listener(),
      );
    }
  };
}
