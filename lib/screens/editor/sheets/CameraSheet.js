import {useDispatch} from 'react-redux';

import {Button, NumberField, Section} from '../../../components';
import {LIMITS} from '../../../project/limits';
import {setOpenSheet} from '../../../store/editor';
import {GEOMETRY_FIELDS} from './geometry-fields';
import SheetScrollView from './SheetScrollView';
import {useProjectField} from './use-project-field';

const CAMERA_FIELDS = {
  zoom: {label: 'Zoom', range: LIMITS.zoom, isLogarithmic: true},
  rotation: GEOMETRY_FIELDS.rotation,
  cx: GEOMETRY_FIELDS.positionX,
  cy: GEOMETRY_FIELDS.positionY,
};

/** Exact values for everything that the camera gestures change. */
export default function CameraSheet() {
  const dispatch = useDispatch();
  const [camera, setCamera] = useProjectField('camera');
  const doneButton = (
    <Button
      isCompact
      variant="text"
      label="Done"
      onPress={() => dispatch(setOpenSheet(null))}
    />
  );
  return (
    <SheetScrollView>
      <Section title="Zoom and position" action={doneButton}>
        {Object.entries(CAMERA_FIELDS).map(([name, fieldProps]) => (
          <NumberField
            key={name}
            {...fieldProps}
            value={camera[name]}
            onChange={(value) => setCamera({...camera, [name]: value})}
          />
        ))}
      </Section>
    </SheetScrollView>
  );
}
