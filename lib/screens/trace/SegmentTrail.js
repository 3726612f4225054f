import {Circle, G} from 'react-native-svg';

import {formatPolyline, OutlinedPath, Overlay} from '../../components/handles';
import {applyAffine} from '../../math/affine';
import {clampToRange, interpolateLinear} from '../../math/scalar';
import {colors} from '../../theme';

const ARC_POINT_COUNT = 20;
const HALO_RADIUS = 17;

/** Height of an arc, as a fraction of its length. */
const ARC_HEIGHT = 0.2;

/** Keeps a point far outside the view from making a dashed line of unbounded length. */
const COORDINATE_RANGE = {min: -2000, max: 4000};

/** Returns the points of the arc from `from` toward `to`, up to `progress`. */
function createArc({from, to}, progress) {
  return Array.from({length: ARC_POINT_COUNT}, (_, index) => {
    const fraction = (progress * index) / (ARC_POINT_COUNT - 1);
    const height = 4 * ARC_HEIGHT * fraction * (1 - fraction);
    return {
      x: interpolateLinear(from.x, to.x, fraction) + height * (to.y - from.y),
      y: interpolateLinear(from.y, to.y, fraction) - height * (to.x - from.x),
    };
  });
}

function Dot({center, radius = 4}) {
  return (
    <Circle
      cx={center.x}
      cy={center.y}
      r={radius}
      fill={colors.text}
      stroke={colors.scrim}
    />
  );
}

/** Draws a point that travels along `segments` as `progress` goes from 0 to 1. */
export default function SegmentTrail({segments, viewAffine, progress}) {
  if (segments.length === 0) {
    return null;
  }
  const convertToScreen = (point) => {
    const {x, y} = applyAffine(viewAffine, point);
    return {
      x: clampToRange(x, COORDINATE_RANGE),
      y: clampToRange(y, COORDINATE_RANGE),
    };
  };
  const screenSegments = segments.map(({from, to}) => ({
    from: convertToScreen(from),
    to: convertToScreen(to),
  }));
  const position = progress * segments.length;
  const currentIndex = Math.min(Math.floor(position), segments.length - 1);
  const currentArc = createArc(
    screenSegments[currentIndex],
    Math.sin(((position - currentIndex) * Math.PI) / 2),
  );
  const finishedArcs = screenSegments
    .slice(0, currentIndex)
    .map((segment) => createArc(segment, 1));
  const head = currentArc[ARC_POINT_COUNT - 1];
  return (
    <Overlay
      points={[...finishedArcs.flat(), ...currentArc]}
      margin={HALO_RADIUS}>
      {finishedArcs.map((arc, index) => (
        <G key={index}>
          <OutlinedPath
            d={formatPolyline(arc)}
            color={colors.accent}
            width={1.5}
            strokeDasharray="1 7"
          />
          <Dot center={arc[0]} />
          <Dot center={arc.at(-1)} />
        </G>
      ))}
      <OutlinedPath
        d={formatPolyline(currentArc)}
        color={colors.accent}
        width={3}
      />
      <Dot center={currentArc[0]} />
      <Circle
        cx={head.x}
        cy={head.y}
        r={HALO_RADIUS}
        fill={colors.accent}
        opacity={0.3}
      />
      <Dot center={head} radius={8} />
    </Overlay>
  );
}
