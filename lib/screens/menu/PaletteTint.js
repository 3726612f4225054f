import {StyleSheet} from 'react-native';

import {Gradient} from '../../components';
import {getProjectColor} from '../../engine/palette';

/** The palette's ends are left out, because they are often black or white. */
const COLOR_INDICES = [0.2, 0.45, 0.7];

/** Fills its parent with a smooth gradient through three colors of `project`. */
export default function PaletteTint({project}) {
  const stops = COLOR_INDICES.map((colorIndex, index) => ({
    pos: index / (COLOR_INDICES.length - 1),
    color: getProjectColor(project, colorIndex),
  }));
  return <Gradient stops={stops} style={StyleSheet.absoluteFill} />;
}
