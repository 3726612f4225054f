import {Row, Slider, Text} from '../components';
import {useFontScale} from '../hooks';
import {clampToRange} from '../math/scalar';
import {convertToHex, setHslChannel} from './hsl';

/** `stopCount` is the number of evenly spaced colors between which the channel is linear. */
const CHANNELS = {
  h: {label: 'Hue', range: {min: 0, max: 360}, unit: '°', stopCount: 7},
  s: {label: 'Saturation', range: {min: 0, max: 100}, unit: '%', stopCount: 2},
  l: {label: 'Lightness', range: {min: 0, max: 100}, unit: '%', stopCount: 3},
};

/** The hue track shows pure hues; those of black or a gray would all look alike. */
const PURE_HUE = {s: 100, l: 50};

const SCREEN_READER_INCREMENT = 5;

/** Holds the longest label at the default text size, so that the tracks line up. */
const LABEL_WIDTH = 68;

/** Edits one channel of `hsl`, on a track that shows the colors it leads to. */
export default function ChannelSlider({
  channel,
  hsl,
  onChange,
  ...sliderProps
}) {
  const {label, range, unit, stopCount} = CHANNELS[channel];
  const minWidth = LABEL_WIDTH * useFontScale();
  const value = hsl[channel];
  const changeValue = (nextValue) =>
    onChange(setHslChannel(hsl, channel, clampToRange(nextValue, range)));
  const trackHsl = channel === 'h' ? PURE_HUE : hsl;
  const gradientStops = Array.from({length: stopCount}, (_, index) => {
    const pos = index / (stopCount - 1);
    return {
      pos,
      color: convertToHex(setHslChannel(trackHsl, channel, pos * range.max)),
    };
  });
  return (
    <Row>
      <Text variant="caption" color="secondary" style={{minWidth}}>
        {label}
      </Text>
      <Slider
        label={label}
        value={value}
        valueText={`${Math.round(value)}${unit}`}
        range={range}
        gradientStops={gradientStops}
        thumbColor={convertToHex(hsl)}
        onChange={changeValue}
        onStep={(direction) =>
          changeValue(value + direction * SCREEN_READER_INCREMENT)
        }
        {...sliderProps}
      />
    </Row>
  );
}
