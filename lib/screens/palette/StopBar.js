import {StyleSheet, View} from 'react-native';

import {Gradient, HorizontalDragArea} from '../../components';
import {useLayoutSize} from '../../hooks';
import {moveStop} from '../../project/stop-edits';
import {sizes} from '../../theme';
import EdgeStop, {EDGE_TARGET_SIZE} from './EdgeStop';
import InnerStop from './InnerStop';

/** Between the screen's edge and the gradient. It holds half of an edge stop's touch target. */
const BAR_MARGIN = 42;

/** With more stops than this, full-size markers would hide each other. */
const MAX_WIDE_MARKER_COUNT = 9;

const styles = StyleSheet.create({
  gradientRow: {height: EDGE_TARGET_SIZE - 4, paddingTop: 8},
  gradient: {height: 40, marginHorizontal: BAR_MARGIN},
  markerRow: {height: sizes.touchTarget},
});

/**
 * The gradient between its two edge stops, above a row of the inner stops. A tap on the gradient
 * adds a stop, a touch on a marker selects its stop, and a drag moves the nearest inner stop.
 */
export default function StopBar({
  stops,
  selectedIndex,
  onSelect,
  onAdd,
  onEdit,
  onDragStart,
  onDragEnd,
}) {
  const [size, handleLayout] = useLayoutSize();
  const barWidth = size && size.width - 2 * BAR_MARGIN;
  const innerIndices = stops.map((_, index) => index).slice(1, -1);
  const getCenterX = (index) => BAR_MARGIN + stops[index].pos * barWidth;
  const getStopProps = (index) => ({
    color: stops[index].color,
    centerX: getCenterX(index),
    isSelected: index === selectedIndex,
    onSelect: () => onSelect(index),
  });

  /** Selects the nearest inner stop whose touch target holds `x`, and returns its index. */
  function selectStopAt(x) {
    const [nearest] = innerIndices
      .map((index) => ({index, distance: Math.abs(getCenterX(index) - x)}))
      .filter(({distance}) => distance <= sizes.touchTarget / 2)
      .sort((first, second) => first.distance - second.distance);
    if (nearest) {
      onSelect(nearest.index);
    }
    return nearest?.index;
  }

  function startStopDrag(startX) {
    const stopIndex = selectStopAt(startX);
    if (stopIndex === undefined) {
      return null;
    }
    const {pos} = stops[stopIndex];
    onDragStart();
    return (x) =>
      onEdit(moveStop(stops, stopIndex, pos + (x - startX) / barWidth));
  }

  return (
    <View role="radiogroup" aria-label="Stops" onLayout={handleLayout}>
      <HorizontalDragArea
        testID="stop-bar"
        onDragStart={startStopDrag}
        onDragEnd={onDragEnd}
        onTap={(x) => onAdd((x - BAR_MARGIN) / barWidth)}
        style={styles.gradientRow}>
        <Gradient stops={stops} style={styles.gradient} />
      </HorizontalDragArea>
      {size && <EdgeStop label="Start stop" {...getStopProps(0)} />}
      <HorizontalDragArea
        testID="stop-markers"
        onPressIn={selectStopAt}
        onDragStart={startStopDrag}
        onDragEnd={onDragEnd}
        style={styles.markerRow}>
        {size &&
          innerIndices.map((index) => (
            <InnerStop
              key={index}
              label={`Stop ${index + 1}`}
              isCrowded={stops.length > MAX_WIDE_MARKER_COUNT}
              {...getStopProps(index)}
            />
          ))}
      </HorizontalDragArea>
      {size && (
        <EdgeStop label="End stop" {...getStopProps(stops.length - 1)} />
      )}
    </View>
  );
}
