import {Path} from 'react-native-svg';

import {formatPoint} from '../../../components/frames';
import {colors} from '../../../theme';

/** The diamond on a frame's free corner. */
export default function BendHandle({position, isDragged}) {
  return (
    <Path
      testID="handle-corner"
      d={`M${formatPoint(position)}m0 -11l11 11l-11 11l-11 -11z`}
      fill={isDragged ? colors.accent : colors.background}
      stroke={colors.text}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}
