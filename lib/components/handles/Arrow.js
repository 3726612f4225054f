import {Circle, Path} from 'react-native-svg';

import {applyAffine, createSimilarity} from '../../math/affine';
import {getAngle, subtractVectors} from '../../math/vector';
import {colors} from '../../theme';
import OutlinedPath from './OutlinedPath';
import OutlinedText from './OutlinedText';
import {formatPolyline} from './svg-path';

/** Relative to the tip, for an arrow that points along x. */
const HEAD_POINTS = [
  {x: 9, y: 0},
  {x: -7, y: 7},
  {x: -3.5, y: 0},
  {x: -7, y: -7},
];

/** Beside the tip, so that a letter stays in view when its handle is at the edge of the canvas. */
const LABEL_POSITIONS = {x: {x: 9, y: -27}, y: {x: 9, y: 27}};

const AXIS_COLORS = {x: colors.xAxis, y: colors.yAxis};

/** One axis of an affine. A selected arrow has its axis's color, a handle and a letter. */
export default function Arrow({axis, origin, tip, isSelected, isDashed}) {
  const tipAffine = createSimilarity({
    ...tip,
    scale: isSelected ? 1 : 0.7,
    angle: getAngle(subtractVectors(tip, origin)),
  });
  const color = isSelected ? AXIS_COLORS[axis] : colors.text;
  const labelPosition = applyAffine(tipAffine, LABEL_POSITIONS[axis]);
  const headPath = `${formatPolyline(HEAD_POINTS.map((point) => applyAffine(tipAffine, point)))}Z`;
  return (
    <>
      <OutlinedPath
        d={formatPolyline([origin, tip])}
        color={color}
        width={isSelected ? 2.5 : 1.25}
        strokeDasharray={isDashed ? '5 7' : undefined}
      />
      {isSelected && (
        <>
          <Circle
            testID={`handle-${axis}`}
            cx={tip.x}
            cy={tip.y}
            r={17}
            fill={colors.background}
            fillOpacity={0.8}
            stroke={color}
            strokeOpacity={0.7}
          />
          <Circle
            cx={labelPosition.x}
            cy={labelPosition.y + 1}
            r={9}
            fill={colors.canvas}
          />
          <OutlinedText position={labelPosition} color={color}>
            {axis}
          </OutlinedText>
        </>
      )}
      <Path
        d={headPath}
        fill={color}
        stroke={colors.scrim}
        strokeWidth={isSelected ? 0 : 1}
      />
    </>
  );
}
