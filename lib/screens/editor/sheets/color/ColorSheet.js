import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {SegmentedControl} from '../../../../components';
import {spacing} from '../../../../theme';
import MoveColorControls from './MoveColorControls';
import PaletteControls from './PaletteControls';
import ToneControls from './ToneControls';

const TABS = [
  {value: 'palette', label: 'Palette', Controls: PaletteControls},
  {value: 'moves', label: 'Moves', Controls: MoveColorControls},
  {value: 'tone', label: 'Light', Controls: ToneControls},
];

const styles = StyleSheet.create({
  tabs: {marginHorizontal: spacing.screen},
});

/** Edits the project's palette, the colors of its Moves, and its tone. */
export default function ColorSheet() {
  const [tabName, setTabName] = useState('palette');
  const {Controls} = TABS.find(({value}) => value === tabName);
  return (
    <>
      <SegmentedControl
        label="What to color"
        options={TABS}
        value={tabName}
        onChange={setTabName}
        style={styles.tabs}
      />
      <Controls />
    </>
  );
}
