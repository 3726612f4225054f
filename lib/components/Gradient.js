import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const styles = StyleSheet.create({
  container: {overflow: 'hidden', pointerEvents: 'none'},
});

/** Fills its bounds with `stops`, each `{pos, color, opacity?}`, from left to right or downward. */
function Gradient({stops, isVertical = false, style}) {
  const gradientId = useId();
  return (
    <View style={[styles.container, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x2={isVertical ? 0 : 1}
            y2={isVertical ? 1 : 0}>
            {stops.map(({pos, color, opacity = 1}, index) => (
              <Stop
                key={index}
                offset={pos}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default memo(Gradient);
