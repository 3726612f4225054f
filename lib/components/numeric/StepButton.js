import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useEffect, useState} from 'react';

import {useUndoStep} from '../hooks/use-undo-step';
import IconButton from '../IconButton';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

/** Calls `onStep(direction)` on a tap, and repeatedly, as one undo step, while it is held. */
function StepButton({label, direction, onStep, style}) {
  const [isRepeating, setIsRepeating] = useState(false);
  const {beginUndoStep, endUndoStep} = useUndoStep();

  useEffect(() => {
    if (!isRepeating) {
      return undefined;
    }
    beginUndoStep();
    onStep(direction);
    const timer = setInterval(() => onStep(direction), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      endUndoStep();
    };
  }, [beginUndoStep, direction, endUndoStep, isRepeating, onStep]);

  return (
    <IconButton
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label}`}
      icon={direction > 0 ? Plus : Minus}
      variant="plain"
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(direction)}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={style}
    />
  );
}

export default memo(StepButton);
