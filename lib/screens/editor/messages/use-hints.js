import Diamond from 'lucide-react-native/icons/diamond';
import Hand from 'lucide-react-native/icons/hand';
import Move from 'lucide-react-native/icons/move';
import {useEffect, useState} from 'react';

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
    message: 'Drag and pinch the picture. Fit brings it all back.',
  },
];

/**
 * Steps through the hints of the first visit to the Editor.
 * @returns {object | null} `Banner` props for the current hint, or `null` after the last.
 */
export function useHints() {
  const [hasSeenHints, setHasSeenHints] = useSetting('hasSeenEditorHints');
  const [hintIndex, setHintIndex] = useState(hasSeenHints ? HINTS.length : 0);

  useEffect(() => {
    if (!hasSeenHints) {
      setHasSeenHints(true);
    }
  }, [hasSeenHints, setHasSeenHints]);

  if (hintIndex === HINTS.length) {
    return null;
  }
  const labels =
    hintIndex === HINTS.length - 1
      ? {label: 'Got it'}
      : {label: 'Next', accessibilityLabel: 'Next tip', isRepeatable: true};
  return {
    ...HINTS[hintIndex],
    color: 'accent',
    actions: [{...labels, onPress: () => setHintIndex(hintIndex + 1)}],
  };
}
