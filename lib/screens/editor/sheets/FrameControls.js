import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import {StyleSheet} from 'react-native';
import {useStore} from 'react-redux';

import {Button, Row, SnapSwitch} from '../../../components';
import {IDENTITY_AFFINE} from '../../../engine/affine';
import {flipAxis} from '../../../project/frame-edits';
import {selectFrameAffine, updateFrame} from '../../../store/editor';
import Stepper from './Stepper';

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1},
});

/** The controls that a Move's frame and the Lens's frame share. */
export default function FrameControls({targetId}) {
  const {dispatch, getState} = useStore();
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
      <SnapSwitch />
    </>
  );
}
