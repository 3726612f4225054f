import Diamond from 'lucide-react-native/icons/diamond';
import Hand from 'lucide-react-native/icons/hand';
import Move from 'lucide-react-native/icons/move';
import {useState} from 'react';

import {useSetting} from '../../../hooks';

const HINTS = [
  {
    icon: Move,
    title: 'Drag a dot or an arrow',
    message: 'Each frame is a Move. Two fingers turn and resize it.',
  },
  {
    icon: Diamond,
    title: 'Pull the diamond',
    message: 'It bends the Move. Tap it to choose from more bends.',
  },
  {
    icon: Hand,
    title: 'Look around in View',
    message: 'Drag and pinch the picture, or tap it to see it alone.',
  },
];

/**
 * Steps through the hints, which return on each visit until the last has been dismissed.
 * @returns {object | null} `Banner` props for the current hint, or `null` after the last.
 */
export function useHints() {
  const [hasSeenHints, setHasSeenHints] = useSetting('hasSeenEditorHints');
  const [hintIndex, setHintIndex] = useState(0);
  if (hasSeenHints) {
    return null;
  }
  const action =
    hintIndex === HINTS.length - 1
      ? {label: 'Got it', onPress: () => setHasSeenHints(true)}
      : {
          label: 'Next',
          accessibilityLabel: 'Next tip',
          isRepeatable: true,
          onPress: () => setHintIndex(hintIndex + 1),
        };
  return {...HINTS[hintIndex], color: 'accent', actions: [action]};
}
