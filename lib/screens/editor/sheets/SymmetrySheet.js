import {SegmentedControl, SwitchRow, Text} from '../../../components';
import ProjectField from './ProjectField';
import SheetScrollView from './SheetScrollView';
import SymmetryDiagram from './SymmetryDiagram';
import {useProjectField} from './use-project-field';

const MODE_OPTIONS = [
  {value: 'iterated', label: 'Woven'},
  {value: 'plotted', label: 'Copies'},
];

const MODE_DESCRIPTIONS = {
  iterated:
    'The turns feed back into the Moves, so flowers grow inside flowers.',
  plotted:
    'The finished picture repeats around the center, and every copy stays crisp.',
};

/** Sets the rotational order, its mode and the mirror. */
export default function SymmetrySheet() {
  const [symmetry] = useProjectField('symmetry');
  const [mode, setMode] = useProjectField('symmetryMode');
  const [isMirrored, setIsMirrored] = useProjectField('isMirrored');
  return (
    <SheetScrollView>
      <ProjectField
        name="symmetry"
        label="Symmetry"
        hint={symmetry === 1 ? 'off' : `${symmetry}-fold`}
        format={{isInteger: true}}
      />
      <SegmentedControl
        label="Kind of symmetry"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <Text variant="caption" color="secondary">
        {MODE_DESCRIPTIONS[mode]}
      </Text>
      <SwitchRow
        label="Mirror"
        description="Reflects left and right"
        value={isMirrored}
        onChange={setIsMirrored}
      />
      <SymmetryDiagram symmetry={symmetry} isMirrored={isMirrored} />
    </SheetScrollView>
  );
}
