import {StyleSheet} from 'react-native';

import {
  Row,
  ScreenScrollView,
  SegmentedControl,
  Text,
  UndoableNumberField,
} from '../../components';
import {QualityPicker} from '../../components/output';
import {CLIP_FRAME_RATES, CLIP_SIZES, LIMITS} from '../../project/limits';
import {spacing} from '../../theme';
import {getSupportedSize, SIZES_BY_FORMAT} from './clip-requests';

const styles = StyleSheet.create({
  settings: {gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.sm},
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

const LOOP_OPTIONS = [
  {
    value: 'restart',
    label: 'One way',
    description: 'Every change runs from start to end.',
  },
  {
    value: 'alternate',
    label: 'There and back',
    description: 'Every change runs to its end and returns.',
  },
  {
    value: 'seamless',
    label: 'Seamless',
    description: 'Full turns keep going; other changes return.',
  },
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
    <ScreenScrollView hasFooter contentContainerStyle={styles.settings}>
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
      <SegmentedControl
        label="Size"
        options={createSizeOptions(clip.format)}
        value={getSupportedSize(clip)}
        onChange={(size) => onChange({size})}
      />
      <QualityPicker
        value={clip.quality}
        onChange={(quality) => onChange({quality})}
      />
      <SegmentedControl
        label="Loop"
        options={LOOP_OPTIONS}
        value={clip.loopMode}
        onChange={(loopMode) => onChange({loopMode})}
      />
      <Text variant="caption" color="secondary">
        {LOOP_OPTIONS.find(({value}) => value === clip.loopMode).description}
      </Text>
    </ScreenScrollView>
  );
}
