import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {SegmentedControl, UndoableNumberField} from '../../../components';
import {
  AFFINE_PROPERTIES,
  alignWithScreen,
} from '../../../project/affine-edits';
import {selectProject, updateEditedAffine} from '../../../store/editor';
import {useEditedAffine} from '../use-target';
import {GEOMETRY_FIELDS} from './geometry-fields';
import LabelledChoice from './LabelledChoice';
import StepSizePicker from './StepSizePicker';

const PROPERTY_OPTIONS = Object.entries(GEOMETRY_FIELDS).map(
  ([value, {label}]) => ({value, label}),
);

const PART_OPTIONS = [
  {value: 'affine', label: 'Frame'},
  {value: 'x', label: 'x arrow'},
  {value: 'y', label: 'y arrow'},
];

/** The only part of the sheet that renders again during a drag of the affine. */
function AffinePropertyField({targetId, part, property}) {
  const dispatch = useDispatch();
  const affine = useEditedAffine(targetId);
  const cameraRotation = useSelector(
    (state) => selectProject(state).camera.rotation,
  );
  const {getValue, setValue} = alignWithScreen(
    AFFINE_PROPERTIES[part][property],
    cameraRotation,
  );
  return (
    <UndoableNumberField
      {...GEOMETRY_FIELDS[property]}
      isLabelHidden
      value={getValue(affine)}
      onChange={(value) =>
        dispatch(updateEditedAffine(targetId, setValue(affine, value)))
      }
    />
  );
}

/** Sets the position, rotation and size of an affine, or of one of its arrows, by exact steps. */
export default function Stepper({targetId}) {
  const [property, setProperty] = useState('positionX');
  const [part, setPart] = useState('affine');
  return (
    <>
      <SegmentedControl
        label="What to nudge"
        options={PROPERTY_OPTIONS}
        value={property}
        onChange={setProperty}
      />
      <AffinePropertyField
        targetId={targetId}
        part={part}
        property={property}
      />
      <StepSizePicker />
      <LabelledChoice
        label="Part"
        options={PART_OPTIONS}
        value={part}
        onChange={setPart}
      />
    </>
  );
}
