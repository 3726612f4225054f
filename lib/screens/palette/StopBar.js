import {StyleSheet} from 'react-native';

import {Gradient, HorizontalDragArea} from '../../components';
import {useLayoutSize} from '../../hooks';
import {isEdgeStop, moveStop} from '../../project/stop-edits';
import {radii, sizes} from '../../theme';
import StopMarker, {EDGE_TARGET_SIZE} from './StopMarker';

/** Between the screen's edge and the gradient. It holds an edge stop's whole touch target. */
const BAR_MARGIN = 36;

/** With more stops than this, full-size markers would hide each other. */
const MAX_WIDE_MARKER_COUNT = 9;

const styles = StyleSheet.create({
  area: {height: 78},
  gradient: {
    height: 48,
    marginHorizontal: BAR_MARGIN,
    borderRadius: radii.control,
  },
});

function getStopLabel(stops, stopIndex) {
  if (isEdgeStop(stops, stopIndex)) {
    return stopIndex === 0 ? 'Start stop' : 'End stop';
  }
  return `Stop ${stopIndex + 1}`;
}

/** The gradient with its stops. A tap selects a stop or adds one; a drag moves an inner stop. */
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
  const getCenterX = (stop) => BAR_MARGIN + stop.pos * barWidth;

  /** Returns the index of the nearest stop whose touch target holds `x`. */
  function findStopIndex(x) {
    const getRadius = (index) =>
      (isEdgeStop(stops, index) ? EDGE_TARGET_SIZE : sizes.touchTarget) / 2;
    const [nearest] = stops
      .map((stop, index) => ({index, distance: Math.abs(getCenterX(stop) - x)}))
      .filter(({index, distance}) => distance <= getRadius(index))
      .sort((first, second) => first.distance - second.distance);
    return nearest?.index;
  }

  function startStopDrag(startX) {
    const stopIndex = findStopIndex(startX);
    if (stopIndex === undefined) {
      return null;
    }
    onSelect(stopIndex);
    if (isEdgeStop(stops, stopIndex)) {
      return null;
    }
    onDragStart();
    return (x) =>
      onEdit(
        moveStop(
          stops,
          stopIndex,
          stops[stopIndex].pos + (x - startX) / barWidth,
        ),
      );
  }

  function selectOrAddStop(x) {
    const stopIndex = findStopIndex(x);
    if (stopIndex === undefined) {
      onAdd((x - BAR_MARGIN) / barWidth);
    } else {
      onSelect(stopIndex);
    }
  }

  return (
    <HorizontalDragArea
      testID="stop-bar"
      role="radiogroup"
      aria-label="Stops"
      onDragStart={startStopDrag}
      onDragEnd={onDragEnd}
      onTap={selectOrAddStop}
      onLayout={handleLayout}
      style={styles.area}>
      <Gradient stops={stops} style={styles.gradient} />
      {size &&
        stops.map((stop, index) => (
          <StopMarker
            key={index}
            label={getStopLabel(stops, index)}
            color={stop.color}
            centerX={getCenterX(stop)}
            isEdge={isEdgeStop(stops, index)}
            isSelected={index === selectedIndex}
            isCrowded={stops.length > MAX_WIDE_MARKER_COUNT}
            onActivate={() => onSelect(index)}
          />
        ))}
    </HorizontalDragArea>
  );
}
