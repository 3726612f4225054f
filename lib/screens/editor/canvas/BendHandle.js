import {Path} from 'react-native-svg';

import {formatNumber} from '../../../components';
import {formatPoint, OutlinedText} from '../../../components/frames';
import {getBendDefinition} from '../../../engine/bends';
import {addVectors} from '../../../engine/vector';
import {colors} from '../../../theme';

/** Above the finger that holds the handle. */
const READOUT_OFFSET = {x: 0, y: -48};

/** The diamond on a frame's free corner. While it is dragged, it shows the amount of `draggedBend`. */
export default function BendHandle({position, draggedBend}) {
  return (
    <>
      <Path
        testID="handle-corner"
        d={`M${formatPoint(position)}m0 -11l11 11l-11 11l-11 -11z`}
        fill={draggedBend ? colors.accent : colors.background}
        stroke={colors.text}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {draggedBend && (
        <OutlinedText position={addVectors(position, READOUT_OFFSET)}>
          {`${getBendDefinition(draggedBend.type).label} ${formatNumber(draggedBend.amount)}`}
        </OutlinedText>
      )}
    </>
  );
}
