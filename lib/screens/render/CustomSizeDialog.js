import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Dialog, parseNumber, Row, TextField} from '../../components';
import {IMAGE_DIMENSION_RANGE} from '../../renderer/image-size';

const RANGE_TEXT = `${IMAGE_DIMENSION_RANGE.min} to ${IMAGE_DIMENSION_RANGE.max}`;

/** Fits one line of a half-width field, so that the buttons stay above the keyboard. */
const ERROR_TEXT = `Use ${RANGE_TEXT}`;

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  field: {flex: 1},
});

const parseDimension = (text) =>
  parseNumber(text.trim(), IMAGE_DIMENSION_RANGE, {isInteger: true});

/** Asks for a width and a height in pixels, and stays open until both are valid. */
export default function CustomSizeDialog({initialSize, onSubmit, onDismiss}) {
  const [widthText, setWidthText] = useState(String(initialSize.width));
  const [heightText, setHeightText] = useState(String(initialSize.height));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const width = parseDimension(widthText);
  const height = parseDimension(heightText);

  function submitSize() {
    setHasSubmitted(true);
    if (!width.error && !height.error) {
      onDismiss();
      onSubmit({width: width.value, height: height.value});
    }
  }

  const fieldProps = {
    selectTextOnFocus: true,
    keyboardType: 'number-pad',
    onSubmitEditing: submitSize,
    style: styles.field,
  };
  return (
    <Dialog
      title="Custom size"
      message={`${RANGE_TEXT} pixels a side.`}
      isDismissable={false}
      onDismiss={onDismiss}
      actions={[
        {label: 'Cancel', onPress: onDismiss},
        {label: 'Set', variant: 'primary', onPress: submitSize},
      ]}>
      <Row style={styles.fields}>
        <TextField
          autoFocus
          label="Width"
          value={widthText}
          error={hasSubmitted && width.error && ERROR_TEXT}
          onChangeText={setWidthText}
          {...fieldProps}
        />
        <TextField
          label="Height"
          value={heightText}
          error={hasSubmitted && height.error && ERROR_TEXT}
          onChangeText={setHeightText}
          {...fieldProps}
        />
      </Row>
    </Dialog>
  );
}
