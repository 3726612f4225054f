import {StyleSheet, View} from 'react-native';

import {PlaybackButton, Row, Slider, Spinner, Text} from '../../components';
import {clampToRange} from '../../math/scalar';
import {spacing} from '../../theme';

const FRACTION_RANGE = {min: 0, max: 1};

/** The fraction of the clip that one step of a screen reader moves by. */
const STEP_FRACTION = 0.05;

const styles = StyleSheet.create({
  // Lines the icon, not its touch target, up with the margin.
  button: {marginLeft: -spacing.md, marginRight: -spacing.sm},
  hidden: {opacity: 0},
  time: {position: 'absolute', right: 0},
});

/** Play or Pause, and the position in a clip as a `fraction` of it. `children` end the row. */
export default function Scrubber({
  fraction,
  durationSec,
  isPaused,
  isBusy,
  disabledReason,
  onToggle,
  onSeek,
  children,
}) {
  const timeText = `${(fraction * durationSec).toFixed(1)} / ${durationSec} s`;
  return (
    <Row>
      <PlaybackButton
        variant="plain"
        isPaused={isPaused}
        onPress={onToggle}
        disabledReason={disabledReason}
        style={styles.button}
      />
      <Slider
        label="Time"
        value={fraction}
        valueText={timeText}
        range={FRACTION_RANGE}
        onChange={onSeek}
        onStep={(direction) =>
          onSeek(
            clampToRange(fraction + direction * STEP_FRACTION, FRACTION_RANGE),
          )
        }
      />
      <View>
        {/* Reserves the width of the longest time, so that the track keeps its length. */}
        <Text aria-hidden variant="value" style={styles.hidden}>
          {`${durationSec.toFixed(1)} / ${durationSec} s`}
        </Text>
        {isBusy ? (
          <Spinner
            label="Preparing the preview"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Text variant="value" color="secondary" style={styles.time}>
            {timeText}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}
