import Diamond from 'lucide-react-native/icons/diamond';
import Hand from 'lucide-react-native/icons/hand';
import Move from 'lucide-react-native/icons/move';
import {useState} from 'react';

import {Button, Callout} from '../../components';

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

/** The tips of the first visit to the Editor. */
export default function Hints({onFinish}) {
  const [hintIndex, setHintIndex] = useState(0);
  const isLast = hintIndex === HINTS.length - 1;
  const action = (
    <Button
      isCompact
      label={isLast ? 'Got it' : 'Next'}
      accessibilityLabel={isLast ? 'Got it' : 'Next tip'}
      onPress={isLast ? onFinish : () => setHintIndex(hintIndex + 1)}
    />
  );
  return <Callout {...HINTS[hintIndex]} color="accent" action={action} />;
}
