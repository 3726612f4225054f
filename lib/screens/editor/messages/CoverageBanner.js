import EyeOff from 'lucide-react-native/icons/eye-off';
import Shrink from 'lucide-react-native/icons/shrink';
import {useDispatch, useSelector} from 'react-redux';

import {fitView, selectCanUndo, undoEdit} from '../../../store/editor';
import Banner from './Banner';

const COVERAGE_MESSAGES = {
  empty: {
    icon: EyeOff,
    title: 'Nothing is in view',
    message: 'Every point has left the canvas.',
  },
  collapsed: {
    icon: Shrink,
    title: 'The picture shrank to a dot',
    message: 'Pull the Moves apart, or add another.',
  },
};

/** Explains an empty canvas, and offers Fit and Undo. */
export default function CoverageBanner({coverage, isCompact}) {
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  const fitAction = {
    label: 'Fit',
    accessibilityLabel: 'Fit the picture',
    onPress: () => dispatch(fitView()),
  };
  const undoAction = {
    label: 'Undo',
    accessibilityLabel: 'Undo the last change',
    onPress: () => dispatch(undoEdit()),
  };
  return (
    <Banner
      {...COVERAGE_MESSAGES[coverage]}
      color="secondary"
      actions={canUndo ? [fitAction, undoAction] : [fitAction]}
      isCompact={isCompact}
    />
  );
}
