import {useState} from 'react';
import {StyleSheet} from 'react-native';
import tinycolor from 'tinycolor2';

import {
  InputDialog,
  Row,
  SegmentedControl,
  Text,
  Touchable,
} from '../components';

const FORMAT_OPTIONS = [
  {value: 'hex', label: 'HEX'},
  {value: 'hsl', label: 'HSL'},
  {value: 'rgb', label: 'RGB'},
];

const styles = StyleSheet.create({
  value: {flex: 1, justifyContent: 'center'},
  formats: {width: 148},
});

function parseColor(text) {
  const color = tinycolor(text);
  return color.isValid()
    ? {value: color.toHexString()}
    : {error: 'Enter a color such as #F72585, rgb(247, 37, 133) or teal.'};
}

/** Shows `color` as text in a chosen format. A tap lets the user type a color in any format. */
export default function ColorValue({color, onChange}) {
  const [format, setFormat] = useState('hex');
  const [isTyping, setIsTyping] = useState(false);
  const isHex = format === 'hex';
  const text = isHex ? color.toUpperCase() : tinycolor(color).toString(format);
  return (
    <Row>
      <Touchable
        label={`Type color, ${text}`}
        onPress={() => setIsTyping(true)}
        style={styles.value}>
        <Text variant={isHex ? 'valueLarge' : 'value'}>{text}</Text>
      </Touchable>
      <SegmentedControl
        label="Color format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
        style={styles.formats}
      />
      {isTyping && (
        <InputDialog
          title="Color"
          label="Value"
          initialText={text}
          submitLabel="Set"
          autoCapitalize="none"
          parseText={parseColor}
          onSubmit={onChange}
          onDismiss={() => setIsTyping(false)}
        />
      )}
    </Row>
  );
}
