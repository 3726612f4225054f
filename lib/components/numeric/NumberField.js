import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {useSetting} from '../../hooks';
import {clampToRange, roundToDecimals} from '../../math/scalar';
import {colors, spacing} from '../../theme';
import Text from '../Text';
import Touchable from '../Touchable';
import {getIncrement, getLogarithmicStepRange} from './number-steps';
import {formatNumber} from './number-text';
import NumberDialog from './NumberDialog';
import Slider from './Slider';
import StepButton from './StepButton';

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center'},
  // Lines the minus sign, not its touch target, up with the label.
  decrement: {marginLeft: -spacing.md},
  readoutTarget: {justifyContent: 'center'},
  readout: {
    minWidth: 64,
    alignItems: 'center',
    padding: 6,
    borderRadius: 10,
    backgroundColor: colors.hairline,
  },
});

/**
 * The control for every number: a slider, − and +, and a readout that opens a keypad.
 * @param {object} props Others go to the `Slider`.
 * @param {string} props.label
 * @param {number} props.value
 * @param {import('../../math/scalar').Range} props.range Bounds every value passed to `onChange`.
 * @param {import('../../math/scalar').Range} [props.sliderRange] The part that the slider covers.
 * @param {import('./number-text').NumberFormat} [props.format]
 * @param {string} [props.hint] Shown after the label.
 * @param {boolean} [props.isLogarithmic] The track is logarithmic, and a step at most halves or
 *   doubles the value.
 * @param {boolean} [props.isLabelHidden] The label is only read by screen readers.
 * @param {(value: number) => void} props.onChange
 * @param {() => void} [props.onDragStart] Precedes the changes of a drag, or of a long press on − or +.
 * @param {() => void} [props.onDragEnd] Follows those changes.
 */
export default function NumberField({
  label,
  value,
  range,
  sliderRange = range,
  format = {},
  hint,
  isLogarithmic = false,
  isLabelHidden = false,
  onChange,
  onDragStart,
  onDragEnd,
  ...sliderProps
}) {
  const [isTyping, setIsTyping] = useState(false);
  const [stepSize] = useSetting('stepSize');
  const valueText = formatNumber(value, format);
  const sliderDecimalCount = format.isInteger || format.isAngle ? 0 : 2;

  function changeValue(nextValue, decimalCount) {
    const rounded = clampToRange(
      roundToDecimals(nextValue, decimalCount),
      range,
    );
    if (rounded !== value) {
      onChange(rounded);
    }
  }

  const stepValue = useLatestCallback((direction) => {
    const stepRange = isLogarithmic
      ? getLogarithmicStepRange(value, sliderRange)
      : range;
    changeValue(
      clampToRange(
        value + direction * getIncrement(stepSize, format),
        stepRange,
      ),
      format.isInteger ? 0 : 6,
    );
  });

  const stepProps = {
    label,
    onStep: stepValue,
    onRepeatStart: onDragStart,
    onRepeatEnd: onDragEnd,
  };

  return (
    <View>
      {!isLabelHidden && (
        <Text variant="caption" color="secondary">
          <Text variant="caption">{label}</Text>
          {hint && ` · ${hint}`}
        </Text>
      )}
      <View style={styles.controls}>
        <StepButton {...stepProps} direction={-1} style={styles.decrement} />
        <Slider
          label={label}
          value={value}
          valueText={valueText}
          range={sliderRange}
          isLogarithmic={isLogarithmic}
          onChange={(nextValue) => changeValue(nextValue, sliderDecimalCount)}
          onStep={stepValue}
          onDragStart={onDragStart}
          onDragEnd={onDragEnd}
          {...sliderProps}
        />
        <StepButton {...stepProps} direction={1} />
        <Touchable
          label={`Type ${label}, ${valueText}`}
          onPress={() => setIsTyping(true)}
          style={styles.readoutTarget}>
          <View style={styles.readout}>
            <Text variant="value">{valueText}</Text>
          </View>
        </Touchable>
      </View>
      {isTyping && (
        <NumberDialog
          title={label}
          value={value}
          range={range}
          format={format}
          onSubmit={onChange}
          onDismiss={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}
