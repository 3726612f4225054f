import Pipette from 'lucide-react-native/icons/pipette';
import {useState} from 'react';

import {ColorPicker, Swatches} from '../../../color-picker';
import {IconButton, Section} from '../../../components';
import {useUndoStep} from '../../../hooks';
import ExpandedContent from './ExpandedContent';
import {useProjectField} from './use-project-field';

const BACKGROUND_SWATCHES = [
  {color: '#000000', label: 'Black'},
  {color: '#0a1030', label: 'Midnight'},
  {color: '#24091f', label: 'Plum'},
  {color: '#f4efe4', label: 'Paper'},
  {color: '#ffffff', label: 'White'},
];

/** A few common backgrounds, and a color picker for any other. */
export default function BackgroundPicker() {
  const [background, setBackground] = useProjectField('background');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {beginUndoStep, endUndoStep} = useUndoStep();
  return (
    <>
      <Section title="Background">
        <Swatches
          swatches={BACKGROUND_SWATCHES}
          value={background}
          onChange={setBackground}>
          <IconButton
            label="Custom background"
            icon={Pipette}
            variant={isPickerOpen ? 'active' : 'raised'}
            aria-expanded={isPickerOpen}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </Swatches>
      </Section>
      {isPickerOpen && (
        <ExpandedContent>
          <ColorPicker
            color={background}
            onChange={setBackground}
            onDragStart={beginUndoStep}
            onDragEnd={endUndoStep}
          />
        </ExpandedContent>
      )}
    </>
  );
}
