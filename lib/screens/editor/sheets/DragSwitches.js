import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SnapSwitch, SwitchRow} from '../../../components';
import {
  selectIsFineDragEnabled,
  setFineDragEnabled,
} from '../../../store/editor';

/** The switches that change how the handles on the canvas respond to a drag. */
export default function DragSwitches() {
  const dispatch = useDispatch();
  const isFineDragEnabled = useSelector(selectIsFineDragEnabled);
  return (
    <View>
      <SwitchRow
        label="Fine drag"
        description="Frames move a tenth as far"
        value={isFineDragEnabled}
        onChange={(value) => dispatch(setFineDragEnabled(value))}
      />
      <SnapSwitch />
    </View>
  );
}
