import {BackHandler} from 'react-native';

/** Makes the Escape key act as Android's back button, which react-native-web leaves out. */
export function bindBackButton() {
  const listeners = new Set();
  BackHandler.addEventListener = (_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  window.onkeyup = ({key}) => {
    if (key !== 'Escape') {
      return;
    }
    // Paper's modals subscribe to the back button only on a phone.
    const backdrop = document.querySelector('[data-testid$="-backdrop"]');
    if (backdrop) {
      backdrop.click();
      return;
    }
    for (const listener of [...listeners].reverse()) {
      const isHandled = listener();
      if (isHandled) {
        return;
      }
    }
  };
}
