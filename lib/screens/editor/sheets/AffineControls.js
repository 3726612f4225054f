import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import {StyleSheet} from 'react-native';
import {useStore} from 'react-redux';

import {Button, Row} from '../../../components';
import {IDENTITY_AFFINE} from '../../../math/affine';
import {flipAxis} from '../../../project/affine-edits';
import {selectEditedAffine, updateEditedAffine} from '../../../store/editor';
import DragSwitches from './DragSwitches';
import Stepper from './Stepper';

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1},
});

/** The controls that a Move's affine and the Lens's affine share. */
export default function AffineControls({targetId}) {
  const {dispatch, getState} = useStore();
  const setAffine = (affine) => dispatch(updateEditedAffine(targetId, affine));
  const flipAffine = (axis) =>
    setAffine(flipAxis(selectEditedAffine(getState(), targetId), axis));
  return (
    <>
      <Stepper targetId={targetId} />
      <Row>
        <Button
          isCompact
          label="Flip x"
          icon={FlipHorizontal}
          onPress={() => flipAffine('x')}
          style={styles.button}
        />
        <Button
          isCompact
          label="Flip y"
          icon={FlipVertical}
          onPress={() => flipAffine('y')}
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
      <DragSwitches />
    </>
  );
}
