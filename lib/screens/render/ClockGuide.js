import {format} from 'date-fns/format';
import {StyleSheet, View} from 'react-native';

import {getContrastColor, Text} from '../../components';
import {useLayoutSize} from '../../hooks';
import {fonts} from '../../theme';

/** The font sizes of a lock screen, as fractions of its longer side. */
const LINES = [
  {pattern: 'EEEE, MMMM d', sizeFraction: 0.023},
  {pattern: 'h:mm', sizeFraction: 0.11},
];

const styles = StyleSheet.create({
  guide: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  lines: {position: 'absolute', top: '9%', width: '100%'},
  line: {fontFamily: fonts.bold, textAlign: 'center', textShadowRadius: 8},
});

/** Shows where a lock screen puts its clock on a wallpaper of the color `background`. */
export default function ClockGuide({background}) {
  const [size, handleLayout] = useLayoutSize();
  const color = getContrastColor(background);
  return (
    <View
      aria-hidden
      testID="clock-guide"
      onLayout={handleLayout}
      style={styles.guide}>
      <View style={styles.lines}>
        {size &&
          LINES.map(({pattern, sizeFraction}) => {
            const fontSize = sizeFraction * Math.max(size.width, size.height);
            const lineHeight = 1.2 * fontSize;
            return (
              <Text
                key={pattern}
                allowFontScaling={false}
                style={[
                  styles.line,
                  {color, textShadowColor: background, fontSize, lineHeight},
                ]}>
                {format(Date.now(), pattern)}
              </Text>
            );
          })}
      </View>
    </View>
  );
}
