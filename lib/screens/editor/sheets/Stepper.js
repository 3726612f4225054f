import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {
  LabelledChoice,
  Section,
  SegmentedControl,
  UndoableNumberField,
} from '../../../components';
import {useSetting} from '../../../hooks';
import {AFFINE_PROPERTIES} from '../../../project/affine-edits';
import {STEP_SIZES} from '../../../storage/settings-store';
import {updateEditedAffine} from '../../../store/editor';
import {useEditedAffine} from '../use-target';
import {GEOMETRY_FIELDS} from './geometry-fields';

const PROPERTY_OPTIONS = Object.entries(GEOMETRY_FIELDS).map(
  ([value, {label}]) => ({value, label}),
);

const PART_OPTIONS = [
  {value: 'affine', label: 'Frame'},
  {value: 'x', label: 'x arrow'},
  {value: 'y', label: 'y arrow'},
];

const STEP_OPTIONS = STEP_SIZES.map((value) => ({value, label: String(value)}));

/** The only part of the sheet that renders again during a drag of the affine. */
function AffinePropertyField({targetId, part, property}) {
  const dispatch = useDispatch();
  const affine = useEditedAffine(targetId);
  const {getValue, setValue} = AFFINE_PROPERTIES[part][property];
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
  const [stepSize, setStepSize] = useSetting('stepSize');
  const [property, setProperty] = useState('positionX');
  const [part, setPart] = useState('affine');
  return (
    <Section title={part === 'affine' ? 'Nudge' : `Nudge the ${part} arrow`}>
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
      <LabelledChoice
        label="Step"
        options={STEP_OPTIONS}
        value={stepSize}
        onChange={setStepSize}
      />
      <LabelledChoice
        label="Part"
        options={PART_OPTIONS}
        value={part}
        onChange={setPart}
      />
    </Section>
  );
}
