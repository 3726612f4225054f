import {useSetting} from '../../../hooks';
import {STEP_SIZES} from '../../../storage/settings-store';
import LabelledChoice from './LabelledChoice';

const STEP_OPTIONS = STEP_SIZES.map((value) => ({value, label: String(value)}));

/** Chooses the `stepSize` setting, by which − and + change a number. */
export default function StepSizePicker() {
  const [stepSize, setStepSize] = useSetting('stepSize');
  return (
    <LabelledChoice
      label="Step"
      options={STEP_OPTIONS}
      value={stepSize}
      onChange={setStepSize}
    />
  );
}
