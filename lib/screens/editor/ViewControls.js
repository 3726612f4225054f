import Hand from 'lucide-react-native/icons/hand';
import Move3d from 'lucide-react-native/icons/move-3d';
import Scan from 'lucide-react-native/icons/scan';
import {useDispatch} from 'react-redux';

import {IconButton, SegmentedControl} from '../../components';
import {useFontScale} from '../../hooks';
import {fitView} from '../../store/editor';

const MODE_OPTIONS = [
  {value: false, label: 'Shape', icon: Move3d},
  {value: true, label: 'View', icon: Hand},
];

/** At the default text size or a smaller one. */
const MODE_CONTROL_WIDTH = 168;

/** Fit, and the choice between Shape and View mode, which `isCompact` reduces to one button. */
export default function ViewControls({
  isCompact,
  isViewMode,
  onViewModeChange,
}) {
  const dispatch = useDispatch();
  const width = MODE_CONTROL_WIDTH * Math.max(1, useFontScale());
  return (
    <>
      <IconButton label="Fit" icon={Scan} onPress={() => dispatch(fitView())} />
      {isCompact ? (
        <IconButton
          label={isViewMode ? 'Switch to Shape mode' : 'Switch to View mode'}
          icon={Hand}
          variant={isViewMode ? 'active' : 'raised'}
          onPress={() => onViewModeChange(!isViewMode)}
        />
      ) : (
        <SegmentedControl
          label="Touch mode"
          options={MODE_OPTIONS}
          value={isViewMode}
          onChange={onViewModeChange}
          style={{width}}
        />
      )}
    </>
  );
}
