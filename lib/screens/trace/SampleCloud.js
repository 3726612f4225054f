import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {G, Path} from 'react-native-svg';

import {formatDots, Overlay} from '../../components/handles';
import {getProjectColor} from '../../engine/palette';
import {applyAffine} from '../../math/affine';
import {ZERO_VECTOR} from '../../math/vector';

/** Dots appear in this many groups, each drawn as one path for each color. */
const GROUP_COUNT = 24;
const COLOR_COUNT = 6;

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});

function createDotGroup(samples, project, viewAffine) {
  return Array.from({length: COLOR_COUNT}, (_, index) => {
    const points = samples
      .filter(({colorIndex}) => Math.floor(colorIndex * COLOR_COUNT) === index)
      .map((point) => applyAffine(viewAffine, point));
    const color = getProjectColor(project, (index + 0.5) / COLOR_COUNT);
    return (
      points.length > 0 && (
        <Path
          key={index}
          d={formatDots(points)}
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )
    );
  });
}

/** Draws more of `samples` as `progress` goes from 0 to 1. */
export default function SampleCloud({
  samples,
  project,
  viewAffine,
  progress,
  opacity,
}) {
  const groups = useMemo(
    () =>
      Array.from({length: GROUP_COUNT}, (_, groupIndex) => {
        const groupSamples = samples.filter(
          (sample, index) => index % GROUP_COUNT === groupIndex,
        );
        return (
          <G key={groupIndex}>
            {createDotGroup(groupSamples, project, viewAffine)}
          </G>
        );
      }),
    [samples, project, viewAffine],
  );
  const {width, height} = useWindowDimensions();
  // The View fades, because an opacity inside the Overlay would redraw its bitmap at every frame.
  return (
    <View style={[styles.layer, {opacity}]}>
      <Overlay points={[ZERO_VECTOR, {x: width, y: height}]}>
        {groups.slice(0, Math.ceil(progress * GROUP_COUNT))}
      </Overlay>
    </View>
  );
}
