import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {StyleSheet} from 'react-native';
import {useSelector, useStore} from 'react-redux';

import {Button, Row, SwitchRow} from '../../../components';
import {IDENTITY_AFFINE} from '../../../engine/affine';
import {flipAxis} from '../../../project/frame-edits';
import {selectFrameAffine, updateFrame} from '../../../store/editor';
import {selectSettings, updateSettings} from '../../../store/settings';
import Stepper from './Stepper';

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1},
});

/** The controls that a Move's frame and the Lens's frame share. */
export default function FrameControls({targetId}) {
  const {dispatch, getState} = useStore();
  const isSnappingEnabled = useSelector(
    (state) => selectSettings(state).isSnappingEnabled,
  );
  const setAffine = (affine) => dispatch(updateFrame(targetId, affine));
  const flipFrame = (axis) =>
    setAffine(flipAxis(selectFrameAffine(getState(), targetId), axis));
  return (
    <>
      <Stepper targetId={targetId} />
      <Row>
        <Button
          isCompact
          label="Flip x"
          icon={FlipHorizontal}
          onPress={() => flipFrame('x')}
          style={styles.button}
        />
        <Button
          isCompact
          label="Flip y"
          icon={FlipVertical}
          onPress={() => flipFrame('y')}
          style={styles.button}
        />
        <Button
          isCompact
          label="Reset"
          icon={RotateCcw}
          onPress={() => setAffine(IDENTITY_AFFINE)}
          style={styles.button}
        />
      </Row>
      <SwitchRow
        label="Snap arrows"
        description="To every 15° and to size 1"
        value={isSnappingEnabled}
        onChange={(value) =>
          dispatch(updateSettings({isSnappingEnabled: value}))
        }
      />
    </>
  );
}
