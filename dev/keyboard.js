import {Keyboard} from 'react-native';

const MAX_KEYBOARD_HEIGHT = 336;
const MAX_WINDOW_FRACTION = 0.44;

const isTextField = (element) => element.matches('input:read-write');

/** Shows a blank on-screen keyboard while a text field has the focus, and emits its events. */
export function bindKeyboard() {
  const events = new EventTarget();
  Keyboard.addListener = (type, listener) => {
    const handleEvent = ({detail}) => listener(detail);
    events.addEventListener(type, handleEvent);
    return {remove: () => events.removeEventListener(type, handleEvent)};
  };

  const keyboard = document.createElement('div');
  keyboard.className = 'keyboard';
  document.body.append(keyboard);

  // As on a phone, a tap on a button leaves the focus in the text field.
  document.addEventListener('mousedown', (event) => {
    if (!isTextField(event.target)) {
      event.preventDefault();
    }
  });

  // Polled, because a focused field that unmounts emits no event.
  function updateKeyboard() {
    const height = isTextField(document.activeElement)
      ? Math.min(
          MAX_KEYBOARD_HEIGHT,
          Math.round(window.innerHeight * MAX_WINDOW_FRACTION),
        )
      : 0;
    if (height !== keyboard.offsetHeight) {
      keyboard.style.height = `${height}px`;
      events.dispatchEvent(
        new CustomEvent(height > 0 ? 'keyboardDidShow' : 'keyboardDidHide', {
          detail: {endCoordinates: {height}},
        }),
      );
    }
    requestAnimationFrame(updateKeyboard);
  }
  updateKeyboard();
}
