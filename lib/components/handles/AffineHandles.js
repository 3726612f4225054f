import {G, Rect, Text} from 'react-native-svg';

import {colors, fonts} from '../../theme';
import {getContrastColor} from '../color-contrast';
import Arrow from './Arrow';
import Overlay from './Overlay';

/** The distance from a selected arrow's tip to the far edge of its letter. */
const LABEL_MARGIN = 40;

function getSquareProps(center, radius, isLens) {
  return {
    x: center.x - radius,
    y: center.y - radius,
    width: 2 * radius,
    height: 2 * radius,
    rx: isLens ? radius / 3 : radius,
  };
}

/**
 * Draws a `HandleLayout` in an `Overlay`: two arrows and a numbered origin in the colors of `appearance`. The
 * Lens has dashed arrows and a square origin.
 */
export default function AffineHandles({
  layout,
  appearance,
  isSelected = false,
  isLens,
}) {
  const {origin} = layout;
  const radius = isSelected ? 14 : 11;
  // A group's own `opacity` would allocate a full-screen bitmap on Android.
  const opacity = isSelected ? 1 : 0.65;
  return (
    <Overlay
      points={[origin, layout.x, layout.y]}
      margin={isSelected ? LABEL_MARGIN : 2 * radius}>
      <G fillOpacity={opacity} strokeOpacity={opacity}>
        {['x', 'y'].map((axis) => (
          <Arrow
            key={axis}
            axis={axis}
            origin={origin}
            tip={layout[axis]}
            isSelected={isSelected}
            isDashed={isLens}
          />
        ))}
      </G>
      <Rect
        {...getSquareProps(origin, radius + 2.5, isLens)}
        fill={colors.scrim}
      />
      <Rect
        {...getSquareProps(origin, radius, isLens)}
        testID={isSelected ? 'handle-origin' : `origin-${appearance.text}`}
        fill={appearance.color}
        stroke={colors.text}
        strokeWidth={isSelected ? 2 : 1.25}
      />
      <Text
        x={origin.x}
        y={origin.y + 4}
        fill={getContrastColor(appearance.color)}
        fontFamily={fonts.bold}
        fontSize={11}
        textAnchor="middle">
        {appearance.text}
      </Text>
    </Overlay>
  );
}
