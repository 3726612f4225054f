import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {
  LabelledChoice,
  NumberField,
  Section,
  SegmentedControl,
  useSetting,
} from '../../../components';
import {FRAME_PROPERTIES} from '../../../project/frame-edits';
import {STEP_SIZES} from '../../../storage/settings-store';
import {updateFrame} from '../../../store/editor';
import {useFrameAffine} from '../use-target';
import {GEOMETRY_FIELDS} from './geometry-fields';

const PROPERTY_OPTIONS = Object.entries(GEOMETRY_FIELDS).map(
  ([value, {label}]) => ({value, label}),
);

const PART_OPTIONS = [
  {value: 'frame', label: 'Frame'},
  {value: 'x', label: 'x arrow'},
  {value: 'y', label: 'y arrow'},
];

const STEP_OPTIONS = STEP_SIZES.map((value) => ({value, label: String(value)}));

/** The only part of the sheet that renders again during a drag of the frame. */
function FramePropertyField({targetId, part, property}) {
  const dispatch = useDispatch();
  const affine = useFrameAffine(targetId);
  const {getValue, setValue} = FRAME_PROPERTIES[part][property];
  return (
    <NumberField
      {...GEOMETRY_FIELDS[property]}
      isLabelHidden
      value={getValue(affine)}
      onChange={(value) =>
        dispatch(updateFrame(targetId, setValue(affine, value)))
      }
    />
  );
}

/** Sets the position, rotation and size of a frame, or of one of its arrows, by exact steps. */
export default function Stepper({targetId}) {
  const [stepSize, setStepSize] = useSetting('stepSize');
  const [property, setProperty] = useState('positionX');
  const [part, setPart] = useState('frame');
  return (
    <Section title={part === 'frame' ? 'Nudge' : `Nudge the ${part} arrow`}>
      <SegmentedControl
        label="What to nudge"
        options={PROPERTY_OPTIONS}
        value={property}
        onChange={setProperty}
      />
      <FramePropertyField targetId={targetId} part={part} property={property} />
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
