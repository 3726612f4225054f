import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Card, Section} from '../components';
import {useSetting} from '../hooks';
import {spacing} from '../theme';
import ChannelSlider from './ChannelSlider';
import ColorValue from './ColorValue';
import {convertToHex, convertToHsl} from './hsl';
import Swatches from './Swatches';

const MAX_RECENT_COLOR_COUNT = 6;

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});

/** Edits `color`, a `#rrggbb` string, with HSL sliders, a typed value and the recent colors. */
export default function ColorPicker({color, onChange, onDragStart, onDragEnd}) {
  const [recentColors, setRecentColors] = useSetting('recentColors');
  // A gray has no hue, so the sliders keep their own values while these still give `color`.
  const [sliderHsl, setSliderHsl] = useState(() => convertToHsl(color));
  const hsl =
    convertToHex(sliderHsl) === color ? sliderHsl : convertToHsl(color);
  // A slider reports its release before the last change has been rendered.
  const sliderColorRef = useRef(color);

  function addRecentColor(recentColor) {
    const uniqueColors = Array.from(new Set([recentColor, ...recentColors]));
    setRecentColors(uniqueColors.slice(0, MAX_RECENT_COLOR_COUNT));
  }

  function changeHsl(nextHsl) {
    sliderColorRef.current = convertToHex(nextHsl);
    setSliderHsl(nextHsl);
    onChange(sliderColorRef.current);
  }

  function endDrag() {
    onDragEnd?.();
    addRecentColor(sliderColorRef.current);
  }

  function submitTypedColor(typedColor) {
    onChange(typedColor);
    addRecentColor(typedColor);
  }

  return (
    <>
      <Card style={styles.card}>
        <ColorValue color={color} onChange={submitTypedColor} />
        {['h', 's', 'l'].map((channel) => (
          <ChannelSlider
            key={channel}
            channel={channel}
            hsl={hsl}
            onChange={changeHsl}
            onDragStart={onDragStart}
            onDragEnd={endDrag}
          />
        ))}
      </Card>
      {recentColors.length > 0 && (
        <Section title="Recent">
          <Swatches
            swatches={recentColors.map((recentColor) => ({
              color: recentColor,
              label: `Recent color ${recentColor}`,
            }))}
            value={color}
            onChange={onChange}
          />
        </Section>
      )}
    </>
  );
}
