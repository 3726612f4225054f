import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectColorIndexStops} from '../../../../store/project-palette';
import {spacing} from '../../../../theme';
import {useTargetAppearance} from '../../use-target';
import MoveField from '../MoveField';
import SheetScrollView from '../SheetScrollView';
import TargetPicker from '../TargetPicker';
import {useMoveSelection} from '../use-move-selection';

const styles = StyleSheet.create({
  picker: {marginTop: spacing.md},
});

/** Sets the color index and the color speed of the selected Move. */
export default function MoveColorControls() {
  const {moveIds, moveId} = useMoveSelection();
  const {color} = useTargetAppearance(moveId);
  const stops = useSelector(selectColorIndexStops);
  return (
    <>
      <View style={styles.picker}>
        <TargetPicker targetIds={moveIds} selectedTargetId={moveId} />
      </View>
      <SheetScrollView>
        <MoveField
          moveId={moveId}
          name="colorIndex"
          label="Color"
          hint="this Move’s spot on the palette"
          gradientStops={stops}
          thumbColor={color}
        />
        <MoveField
          moveId={moveId}
          name="colorSpeed"
          label="Color speed"
          hint="how fast it takes over"
        />
      </SheetScrollView>
    </>
  );
}
