import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SegmentedControl, SwitchRow, Text} from '../../components';
import {selectSettings, updateSettings} from '../../store/settings';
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
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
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
          value={settings.liveQuality}
          onChange={(liveQuality) => dispatch(updateSettings({liveQuality}))}
          style={styles.qualityControl}
        />
      </View>
      <SwitchRow
        label="Snap arrows"
        description="To every 15° and to size 1"
        value={settings.isSnappingEnabled}
        onChange={(isSnappingEnabled) =>
          dispatch(updateSettings({isSnappingEnabled}))
        }
      />
    </SettingsGroup>
  );
}
