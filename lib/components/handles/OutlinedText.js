import {Text} from 'react-native-svg';

import {colors, fonts} from '../../theme';

/** A small label centered on `position`, with a dark outline. */
export default function OutlinedText({
  position,
  color = colors.text,
  children,
}) {
  const textProps = {
    x: position.x,
    y: position.y + 4,
    fontFamily: fonts.bold,
    fontSize: 12,
    textAnchor: 'middle',
  };
  return (
    <>
      <Text
        {...textProps}
        stroke={colors.canvas}
        strokeWidth={5}
        strokeLinejoin="round">
        {children}
      </Text>
      <Text {...textProps} fill={color}>
        {children}
      </Text>
    </>
  );
}
