import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {ColorPicker} from '../../color-picker';
import {
  IconButton,
  Row,
  ScreenScrollView,
  Text,
  UndoableNumberField,
} from '../../components';
import {useUndoStep} from '../../hooks';
import {LIMITS} from '../../project/limits';
import {
  deleteStop,
  findWidestGapCenter,
  INNER_STOP_RANGE,
  insertStop,
  isEdgeStop,
  moveStop,
  recolorStop,
  reverseStops,
} from '../../project/stop-edits';
import {showNotice} from '../../store/notice-slice';
import {spacing} from '../../theme';
import StopBar from './StopBar';
import {useStopSelection} from './use-stop-selection';

const styles = StyleSheet.create({
  actions: {gap: 0, paddingLeft: spacing.screen, paddingRight: spacing.md},
  hint: {flex: 1},
});

/** Adds, moves, deletes and recolors `stops`. */
export default function StopEditor({stops, onChange}) {
  const dispatch = useDispatch();
  const {beginUndoStep, endUndoStep} = useUndoStep();
  const [stopIndex, selectStop] = useStopSelection(stops);
  const {pos, color} = stops[stopIndex];
  const isEdge = isEdgeStop(stops, stopIndex);
  const limitReason =
    stops.length === LIMITS.stopCount.max &&
    `A palette can have up to ${LIMITS.stopCount.max} stops.`;

  function applyEdit(edit) {
    selectStop(edit);
    onChange(edit.stops);
  }

  function addStop(position) {
    if (limitReason) {
      dispatch(showNotice(limitReason));
    } else {
      applyEdit(insertStop(stops, position));
    }
  }

  return (
    <>
      <StopBar
        stops={stops}
        selectedIndex={stopIndex}
        onSelect={(index) => selectStop({stops, stopIndex: index})}
        onAdd={addStop}
        onEdit={applyEdit}
        onDragStart={beginUndoStep}
        onDragEnd={endUndoStep}
      />
      <Row style={styles.actions}>
        <Text variant="caption" color="secondary" style={styles.hint}>
          Tap the bar to add a stop
        </Text>
        <IconButton
          label="Add stop"
          icon={Plus}
          variant="plain"
          disabledReason={limitReason}
          onPress={() => addStop(findWidestGapCenter(stops))}
        />
        <IconButton
          label="Reverse palette"
          icon={ArrowLeftRight}
          variant="plain"
          onPress={() => applyEdit(reverseStops(stops, stopIndex))}
        />
        <IconButton
          label="Delete stop"
          icon={Trash}
          variant="plain"
          disabledReason={isEdge && 'The two end stops always stay.'}
          onPress={() => applyEdit(deleteStop(stops, stopIndex))}
        />
      </Row>
      <ScreenScrollView>
        <ColorPicker
          color={color}
          onChange={(nextColor) =>
            applyEdit(recolorStop(stops, stopIndex, nextColor))
          }
          onDragStart={beginUndoStep}
          onDragEnd={endUndoStep}
        />
        {!isEdge && (
          <UndoableNumberField
            label="Position"
            value={pos}
            range={INNER_STOP_RANGE}
            onChange={(position) =>
              applyEdit(moveStop(stops, stopIndex, position))
            }
          />
        )}
      </ScreenScrollView>
    </>
  );
}
