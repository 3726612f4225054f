import {StyleSheet, View} from 'react-native';

import {
  Row,
  Section,
  SegmentedControl,
  SwitchRow,
  UndoableNumberField,
} from '../../components';
import {QualityPicker} from '../../components/output';
import {CLIP_FRAME_RATES, CLIP_SIZES, LIMITS} from '../../project/limits';
import {spacing} from '../../theme';
import {CLIP_PASSES, getSupportedSize, SIZES_BY_FORMAT} from './clip-requests';

const styles = StyleSheet.create({
  settings: {gap: spacing.md},
  frameRate: {flex: 3},
  format: {flex: 2},
});

const FRAME_RATE_OPTIONS = CLIP_FRAME_RATES.map((value) => ({
  value,
  label: `${value} fps`,
}));

const FORMAT_OPTIONS = [
  {value: 'gif', label: 'GIF'},
  {value: 'mp4', label: 'MP4'},
];

const SIZE_LABELS = {
  '480x480': 'Small',
  '720x720': 'Medium',
  '1080x1080': 'Large',
  '1080x1920': 'Story',
};

const createSizeOptions = (format) =>
  CLIP_SIZES.map((value) => ({
    value,
    label: SIZE_LABELS[value],
    caption: value.replace('x', '×'),
    disabledReason:
      !SIZES_BY_FORMAT[format].includes(value) &&
      'Too large for a GIF. Choose MP4.',
  }));

/** The controls for every field of `clip` but its changes. `onChange` receives the changed field. */
export default function ClipSettings({clip, onChange}) {
  return (
    <View style={styles.settings}>
      <UndoableNumberField
        label="Length"
        value={clip.durationSec}
        range={LIMITS.clipDuration}
        format={{isInteger: true, unit: ' s'}}
        onChange={(durationSec) => onChange({durationSec})}
      />
      <Row>
        <SegmentedControl
          label="Frame rate"
          options={FRAME_RATE_OPTIONS}
          value={clip.fps}
          onChange={(fps) => onChange({fps})}
          style={styles.frameRate}
        />
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={clip.format}
          onChange={(format) => onChange({format})}
          style={styles.format}
        />
      </Row>
      <SwitchRow
        label="There and back"
        description="Returns to the start, so any change loops"
        value={clip.loopMode === 'alternate'}
        onChange={(isOn) =>
          onChange({loopMode: isOn ? 'alternate' : 'restart'})
        }
      />
      <Section title="Size">
        <SegmentedControl
          label="Size"
          options={createSizeOptions(clip.format)}
          value={getSupportedSize(clip)}
          onChange={(size) => onChange({size})}
        />
      </Section>
      <QualityPicker
        passesByQuality={CLIP_PASSES}
        value={clip.quality}
        onChange={(quality) => onChange({quality})}
      />
    </View>
  );
}
