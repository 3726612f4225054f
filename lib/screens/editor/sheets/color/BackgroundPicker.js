import Pipette from 'lucide-react-native/icons/pipette';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ColorPicker, Swatches} from '../../../../color-picker';
import {IconButton, Row, Text} from '../../../../components';
import {useUndoStep} from '../../../../hooks';
import {
  DEFAULT_BACKGROUNDS,
  getBackgroundFields,
} from '../../../../project/tone-presets';
import {selectProject, updateProject} from '../../../../store/editor';
import ExpandedContent from '../ExpandedContent';

const BACKGROUND_SWATCHES = [
  {color: DEFAULT_BACKGROUNDS.additive, label: 'Black'},
  {color: '#0a1030', label: 'Midnight'},
  {color: '#24091f', label: 'Plum'},
  {color: DEFAULT_BACKGROUNDS.subtractive, label: 'Paper'},
  {color: '#ffffff', label: 'White'},
];

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', justifyContent: 'space-between', gap: 0},
});

/** A few common backgrounds, and a color picker for any other. */
export default function BackgroundPicker() {
  const dispatch = useDispatch();
  const background = useSelector((state) => selectProject(state).background);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {beginUndoStep, endUndoStep} = useUndoStep();
  const setBackground = (color) =>
    dispatch(updateProject(getBackgroundFields(color)));
  return (
    <>
      <Row style={styles.row}>
        <Text variant="caption">Background</Text>
        <Swatches
          swatches={BACKGROUND_SWATCHES}
          value={background}
          onChange={setBackground}>
          <IconButton
            label="Custom background"
            icon={Pipette}
            variant={isPickerOpen ? 'active' : 'plain'}
            aria-expanded={isPickerOpen}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </Swatches>
      </Row>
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
