import {G, Path} from 'react-native-svg';

import {colors} from '../../theme';

/** A stroke with a dark outline, which is legible on white art and on black. */
export default function OutlinedPath({d, color, width, ...props}) {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" {...props}>
      <Path d={d} stroke={colors.scrim} strokeWidth={width + 2.5} />
      <Path d={d} stroke={color} strokeWidth={width} />
    </G>
  );
}
