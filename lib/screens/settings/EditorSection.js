import {StyleSheet, View} from 'react-native';

import {SegmentedControl, SnapSwitch, Text} from '../../components';
import {useSetting} from '../../hooks';
import {spacing} from '../../theme';
import SettingsGroup from './SettingsGroup';

const LIVE_QUALITY_OPTIONS = [
  {value: 'low', label: 'Low'},
  {value: 'med', label: 'Medium'},
  {value: 'high', label: 'High'},
];

const styles = StyleSheet.create({
  quality: {paddingVertical: spacing.sm},
  qualityControl: {marginTop: spacing.md},
});

/** Live quality and snapping. */
export default function EditorSection() {
  const [liveQuality, setLiveQuality] = useSetting('liveQuality');
  return (
    <SettingsGroup title="Editor">
      <View style={styles.quality}>
        <Text>Live quality</Text>
        <Text variant="caption" color="secondary">
          Higher sharpens faster; lower saves battery.
        </Text>
        <SegmentedControl
          label="Live quality"
          options={LIVE_QUALITY_OPTIONS}
          value={liveQuality}
          onChange={setLiveQuality}
          style={styles.qualityControl}
        />
      </View>
      <SnapSwitch />
    </SettingsGroup>
  );
}
