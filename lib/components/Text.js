import {Text as NativeText} from 'react-native';

import {colors, MAX_FONT_SCALE, typography} from '../theme';

/** Text in a style of `typography` (`variant`) and a color of `colors` (`color`). */
export default function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      minimumFontScale={0.7}
      style={[typography[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
