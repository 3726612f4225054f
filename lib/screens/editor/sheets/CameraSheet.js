import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button, Text, UndoableNumberField} from '../../../components';
import {rotateCameraCenter} from '../../../project/camera-edits';
import {LIMITS} from '../../../project/limits';
import {setOpenSheet} from '../../../store/editor';
import {spacing} from '../../../theme';
import {GEOMETRY_FIELDS} from './geometry-fields';
import SheetHeader from './SheetHeader';
import SheetScrollView from './SheetScrollView';
import {useProjectField} from './use-project-field';

const CAMERA_FIELDS = {
  zoom: {label: 'Zoom', range: LIMITS.zoom, isLogarithmic: true},
  rotation: GEOMETRY_FIELDS.rotation,
  cx: GEOMETRY_FIELDS.positionX,
  cy: GEOMETRY_FIELDS.positionY,
};

const styles = StyleSheet.create({
  title: {flex: 1},
  doneButton: {marginRight: -spacing.md},
});

/** Exact values for everything that the camera gestures change. */
export default function CameraSheet() {
  const dispatch = useDispatch();
  const [camera, setCamera] = useProjectField('camera');
  // Left–right and Up–down follow the axes of the screen.
  const values = rotateCameraCenter(camera, camera.rotation);

  const setValue = (name, value) =>
    setCamera(
      name === 'cx' || name === 'cy'
        ? rotateCameraCenter({...values, [name]: value}, -camera.rotation)
        : {...camera, [name]: value},
    );

  return (
    <>
      <SheetHeader>
        <Text role="heading" variant="bodyBold" style={styles.title}>
          Zoom and position
        </Text>
        <Button
          isCompact
          variant="text"
          label="Done"
          onPress={() => dispatch(setOpenSheet(null))}
          style={styles.doneButton}
        />
      </SheetHeader>
      <SheetScrollView>
        <View>
          {Object.entries(CAMERA_FIELDS).map(([name, fieldProps]) => (
            <UndoableNumberField
              key={name}
              {...fieldProps}
              value={values[name]}
              onChange={(value) => setValue(name, value)}
            />
          ))}
        </View>
      </SheetScrollView>
    </>
  );
}
