import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useEffect, useState} from 'react';

import IconButton from '../IconButton';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

/**
 * Calls `onStep(direction)` on a tap, and repeatedly during a long press, which `onRepeatStart` and
 * `onRepeatEnd` enclose. All three must keep their identity.
 */
function StepButton({
  label,
  direction,
  onStep,
  onRepeatStart,
  onRepeatEnd,
  style,
}) {
  const [isRepeating, setIsRepeating] = useState(false);

  useEffect(() => {
    if (!isRepeating) {
      return undefined;
    }
    onRepeatStart?.();
    onStep(direction);
    const timer = setInterval(() => onStep(direction), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      onRepeatEnd?.();
    };
  }, [direction, isRepeating, onRepeatEnd, onRepeatStart, onStep]);

  return (
    <IconButton
      isRepeatable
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
