import {StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {useLayoutSize} from '../../hooks';
import {colors, radii, sizes} from '../../theme';
import HorizontalDragArea from '../gestures/HorizontalDragArea';
import Gradient from '../Gradient';
import {createSliderScale} from './slider-scale';

const THUMB_SIZE = 24;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const styles = StyleSheet.create({
  container: {flex: 1},
  area: {height: sizes.touchTarget, justifyContent: 'center'},
  rail: {
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
    pointerEvents: 'none',
  },
  track: {
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
  gradientTrack: {
    height: 10,
    marginHorizontal: -6,
    borderRadius: radii.round,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
  fill: {
    position: 'absolute',
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.text,
    boxShadow: `0 0 0 2px ${colors.scrim}`,
  },
});

const formatPercent = (fraction) => `${100 * fraction}%`;

/** The filled part runs from the position of 0, so a negative value fills to the left. */
function FilledTrack({zeroFraction, fraction}) {
  const left = formatPercent(Math.min(zeroFraction, fraction));
  const width = formatPercent(Math.abs(fraction - zeroFraction));
  return (
    <View style={styles.track}>
      <View style={[styles.fill, {left, width}]} />
    </View>
  );
}

/**
 * Fills the rest of a row with a track for `value`. `onStep(1 | -1)` serves screen readers.
 * `gradientStops` and `thumbColor` make it a color slider. `onDragStart` and `onDragEnd` enclose
 * the changes of each drag or tap.
 */
export default function Slider({
  label,
  value,
  valueText,
  range,
  isLogarithmic = false,
  gradientStops,
  thumbColor = colors.text,
  onChange,
  onStep,
  onDragStart,
  onDragEnd,
}) {
  const [size, handleLayout] = useLayoutSize();
  const {getFraction, getValue} = createSliderScale(range, isLogarithmic);
  const fraction = getFraction(value);
  const getTrackWidth = () => size.width - THUMB_SIZE;
  const moveThumb = useLatestCallback((x) =>
    onChange(getValue((x - THUMB_SIZE / 2) / getTrackWidth())),
  );

  function handleTap(x) {
    onDragStart?.();
    moveThumb(x);
    onDragEnd?.();
  }

  function startThumbDrag(startX) {
    onDragStart?.();
    const offset = startX - THUMB_SIZE / 2 - fraction * getTrackWidth();
    const isOnThumb = Math.abs(offset) <= sizes.touchTarget / 2;
    return (x) => moveThumb(isOnThumb ? x - offset : x);
  }

  return (
    <View style={styles.container}>
      <HorizontalDragArea
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * fraction)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        testID={`slider-${label}`}
        onDragStart={startThumbDrag}
        onDragEnd={onDragEnd}
        onTap={handleTap}
        onLayout={handleLayout}
        style={styles.area}>
        <View style={styles.rail}>
          {gradientStops ? (
            <Gradient stops={gradientStops} style={styles.gradientTrack} />
          ) : (
            <FilledTrack zeroFraction={getFraction(0)} fraction={fraction} />
          )}
          <View
            style={[
              styles.thumb,
              {left: formatPercent(fraction), backgroundColor: thumbColor},
            ]}
          />
        </View>
      </HorizontalDragArea>
    </View>
  );
}
