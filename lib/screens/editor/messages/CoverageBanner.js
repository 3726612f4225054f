import Expand from 'lucide-react-native/icons/expand';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Shrink from 'lucide-react-native/icons/shrink';
import {useDispatch, useSelector} from 'react-redux';

import {
  fitView,
  selectCanUndo,
  showAllMoves,
  undoEdit,
} from '../../../store/editor';
import Banner from './Banner';

const COVERAGE_MESSAGES = {
  hidden: {
    icon: EyeOff,
    title: 'Every Move is hidden',
    message: 'A hidden Move draws nothing.',
  },
  diverged: {
    icon: Expand,
    title: 'The picture flew apart',
    message: 'Shorter arrows pull it back together.',
  },
  overflowed: {
    icon: Expand,
    title: 'It spilled out of view',
    message: 'Undo, and try a smaller change with Fine drag.',
  },
  collapsed: {
    icon: Shrink,
    title: 'The picture shrank to a dot',
    message: 'Pull the Moves apart, or add another.',
  },
  empty: {
    icon: ScanSearch,
    title: 'Nothing is in view',
    message: 'Fit brings the picture back.',
  },
  offscreen: {
    icon: ScanSearch,
    title: 'Most of it is out of view',
    message: 'Fit brings the picture back.',
  },
};

/** Explains a canvas that shows little or nothing of the image, and offers Undo and a remedy. */
export default function CoverageBanner({coverage, isCompact}) {
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  const undoAction = {
    label: 'Undo',
    accessibilityLabel: 'Undo the last change',
    onPress: () => dispatch(undoEdit()),
  };
  const remedyAction =
    coverage === 'hidden'
      ? {
          label: 'Show',
          accessibilityLabel: 'Show every Move',
          onPress: () => dispatch(showAllMoves()),
        }
      : {
          label: 'Fit',
          accessibilityLabel: 'Fit the picture',
          onPress: () => dispatch(fitView()),
        };
  return (
    <Banner
      {...COVERAGE_MESSAGES[coverage]}
      color="secondary"
      actions={canUndo ? [undoAction, remedyAction] : [remedyAction]}
      isCompact={isCompact}
    />
  );
}
